export function watchIncomingLinks(onLink: (url: string) => void): () => void {
  const report = (url: string): void => {
    if (!new URL(url).hash) return;
    // A link's secret is in its fragment, which should not stay in the browser's history.
    history.replaceState(history.state, '', location.pathname);
    onLink(url);
  };
  const onChange = (event: HashChangeEvent): void => report(event.newURL);
  report(location.href);
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}

export const mayHaveApp = matchMedia('(pointer: coarse)').matches;
