#import "theme.typ": *

#let facts(items, columns) = grid(
  columns: (1fr,) * columns,
  column-gutter: 6mm,
  row-gutter: 3.2mm,
  ..items.map(fact => par({
    text(fill: quiet, fact.label + " ")
    text(weight: 600, say(fact.value))
  })),
)

#let names(content, scale) = {
  title({
    text(size: 12pt * scale, weight: 600, fill: accent, content.title)
    linebreak()
    text(size: 29pt * scale, weight: 700, tracking: -0.02em, say(content.childName))
  })
  v(5.5mm * scale, weak: true)
  par(text(size: 15pt * scale, weight: 600, content.period))
  v(2.8mm * scale, weak: true)
  par(text(size: 11pt * scale, fill: quiet, content.years))
}

#let title-block(content) = block(width: 100%, fill: wash, radius: 4mm, inset: 8mm, {
  names(content, 1)
  v(7mm, weak: true)
  block(width: 100%, stroke: (top: 0.5pt + soft), inset: (top: 4.5mm), facts(content.facts, 2))
})

/// A shoot on a hill, with a leaf for each subject.
#let seedling(leaves) = {
  let leaf(length, fill) = curve(
    fill: fill,
    curve.cubic((0.15 * length, -0.36 * length), (0.7 * length, -0.3 * length), (length, 0mm)),
    curve.cubic((0.7 * length, 0.24 * length), (0.2 * length, 0.26 * length), (0mm, 0mm)),
  )
  let (x, ground, step) = (148mm, 240mm, 6.2mm)
  let height = 14mm + (leaves - 1) * step
  place(dx: 96mm, dy: 131mm, circle(radius: 52mm, fill: wash))
  place(dx: x, dy: ground + 4mm, line(angle: -90deg, length: height + 4mm, stroke: 1.1mm + accent))
  for n in range(leaves) {
    let angle = if n == leaves - 1 { -78deg } else if calc.even(n) { -30deg } else { -150deg }
    let fill = (bright, soft, accent).at(calc.rem(n, 3))
    let shape = rotate(angle, origin: top + left, leaf(33mm - n * 1.05mm, fill))
    place(dx: x, dy: ground - 14mm - n * step, shape)
  }
  place(dx: -70mm, dy: 246mm, ellipse(width: 230mm, height: 130mm, fill: wash))
  place(dx: 28mm, dy: ground, ellipse(width: 240mm, height: 150mm, fill: tint))
}

#let cover(content) = page(
  footer: none,
  background: box(width: 100%, height: 100%, seedling(content.subjects.len())),
  {
    v(20mm)
    names(content, 1.35)
    v(12mm, weak: true)
    facts(content.facts, 1)
  },
)

#let contents() = {
  block(below: 3mm, text(size: 17pt, heading(outlined: false, bookmarked: true)[Contents]))
  set outline.entry(fill: none)
  show outline.entry: entry => block(
    width: 100%,
    spacing: 0mm,
    inset: (y: 3mm),
    stroke: (bottom: hairline),
    text(size: 11pt, entry),
  )
  outline(title: none, depth: 1)
}
