// Every colour prints as a distinct grey, and none carries meaning by itself.
#let ink = rgb("#1A1A1A")
#let quiet = rgb("#5C5C5C")
#let accent = rgb("#6B4CE6")
#let bright = rgb("#7C5CFC")
#let soft = rgb("#B8A5FF")
#let tint = rgb("#EDE9FE")
#let wash = rgb("#F6F4FF")
#let hairline = 0.5pt + rgb("#D9D9DE")

#let margin = 22mm
#let measure = 210mm - 2 * margin

/// Sets a person's text; see `Printable` in src/printable.ts.
#let say(value) = if type(value) == str { value } else {
  value.pieces.map(piece => if type(piece) == str { piece } else { box(piece.first()) }).join()
}

/// The same as a paragraph of its own, which a right-to-left script starts at the right.
#let paragraph(value, aside: "") = {
  set text(dir: rtl) if type(value) != str and value.rtl
  par(if aside == "" { say(value) } else { say(value) + " " + text(fill: quiet, say(aside)) })
}

#let small(body) = text(size: 8.5pt, fill: quiet, body)

/// A heading over a rule, with its count beside it.
#let section-head(title, count: none, size: 14pt) = block(
  sticky: true,
  width: 100%,
  above: size * 1.85,
  below: 3.4mm,
  inset: (bottom: 2.4mm),
  stroke: (bottom: 0.9pt + accent),
  grid(
    columns: (auto, 1fr),
    column-gutter: 2.6mm,
    align: bottom,
    text(size: size, heading(title)),
    if count != none { par(text(size: 9.8pt, fill: quiet, count)) },
  ),
)
