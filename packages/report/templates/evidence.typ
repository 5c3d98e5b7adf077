#import "theme.typ": *

#let date-column = 24mm

#let picture(photo, width, height) = {
  let fitted = calc.min(width, height * photo.aspect)
  block(radius: 1.6mm, clip: true, image(
    "photos/" + photo.key + ".jpg",
    alt: photo.alt,
    width: fitted,
    height: fitted / photo.aspect,
  ))
}

#let quotation(quote, for-family) = {
  let dated = {
    // The smaller date sits on the first line's baseline.
    place(dx: -date-column, dy: 0.9pt, text(size: 8.5pt, weight: 600, fill: accent, quote.date))
    if quote.place != none {
      block(below: 2.2mm, text(weight: 600, paragraph(quote.place)))
    }
    paragraph(quote.words, aside: quote.link)
  }
  let (width, height) = if for-family { (66mm, 66mm) } else { (36mm, 27mm) }
  block(
    breakable: not quote.whole,
    width: 100%,
    inset: (left: date-column),
    spacing: if for-family { 6mm } else { 4.4mm },
    if quote.photo == none { dated } else {
      grid(
        columns: (1fr, auto),
        column-gutter: 5mm,
        dated, picture(quote.photo, width, height),
      )
    },
  )
}

#let subject(part, for-family, size) = {
  // A long subject opens a new page, which also lets Typst lay such chapters out in parallel.
  if for-family and part.quotes.len() > 20 { pagebreak(weak: true) }
  section-head(part.title, count: part.count, size: size)
  for note in part.notes {
    block(sticky: part.quotes.len() > 0, spacing: 2.6mm, text(size: 9pt, fill: quiet, par(say(note))))
  }
  for quote in part.quotes { quotation(quote, for-family) }
}

#let listing(part, size) = {
  section-head(part.title, count: part.count, size: size)
  set text(size: 9pt)
  set par(leading: 0.55em)
  set table.cell(breakable: false)
  table(
    columns: part.columns.map(column => if column.width == 0 { 1fr } else { column.width * 1mm }),
    stroke: (_, y) => if y > 0 { (top: hairline) },
    inset: (x, y) => (
      top: if y == 0 { 0mm } else { 1.9mm },
      bottom: 1.9mm,
      right: if x < part.columns.len() - 1 { 3mm } else { 0mm },
      left: 0mm,
    ),
    table.header(..part.columns.map(column => small(column.name))),
    ..part.rows.flatten().map(say),
  )
}
