nodeLinker: node-modules
enableTelemetry: false
# Every binary we use ships inside its package; install scripts would only download others.
enableScripts: false
