// Lays out `Content` from src/content.ts, which has already chosen and worded everything.
#import "theme.typ": *
#import "opening.typ": contents, cover, title-block
#import "summary.typ": summary
#import "evidence.typ": listing, subject

#let content = json(bytes(sys.inputs.content))

#set document(title: content.documentTitle, author: content.author)
// No fallback, so the server's own fonts never change a report. Inter's contextual alternates
// would redraw what was typed, turning -> into an arrow.
#set text(
  font: json(bytes(sys.inputs.fonts)),
  fallback: false,
  features: (calt: 0),
  size: 9.8pt,
  fill: ink,
  lang: "en",
  region: "gb",
  hyphenate: false,
  ligatures: false,
  overhang: false,
  cjk-latin-spacing: none,
)
#set par(leading: 0.72em, spacing: 1.2em, linebreaks: "simple")
#set page(
  paper: "a4",
  margin: (x: margin, top: 20mm, bottom: 23mm),
  footer-descent: 9mm,
  footer: context text(size: 8pt, fill: quiet, {
    box(content.runningTitle)
    let parts = query(selector(heading).before(here()))
    if content.forFamily and parts.len() > 0 [ · #parts.last().body]
    h(1fr)
    [Page #here().page() of #counter(page).final().first()]
  }),
)
#show title: set text(size: 9.8pt)
#show title: set par(leading: 4mm)
#show heading: set text(size: 1em / 1.4, weight: 700, tracking: -0.01em)
#show heading: set block(spacing: 0mm)

#let heading-size = if content.forFamily { 17pt } else { 14pt }

#if content.forFamily {
  cover(content)
  contents()
} else {
  title-block(content)
}

#for section in content.sections {
  block(sticky: true, above: 7.5mm, below: 3.2mm, text(size: 12pt, heading(section.title)))
  block(width: 100%, inset: (right: 16mm), section.paragraphs.map(paragraph).join())
}

#summary(content.summary, heading-size)
#for part in content.subjects { subject(part, content.forFamily, heading-size) }
#for part in content.tables { listing(part, heading-size) }
