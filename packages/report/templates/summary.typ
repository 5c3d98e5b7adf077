#import "theme.typ": *

#let figures(items) = par(
  items
    .map(item => box({
      text(size: 20pt, weight: 700, fill: accent, tracking: -0.02em, item.value)
      text(fill: quiet, h(1.4mm) + item.label)
    }))
    .join(h(8mm)),
)

/// A bar is at least a dot, and a count of one or two doesn't fill the chart.
#let share(count, bars) = calc.max(count / calc.max(4, ..bars.map(bar => bar.count)), 0.02)

#let by-subject(bars) = {
  set text(size: 9pt)
  table(
    columns: (40mm, 1fr),
    stroke: none,
    inset: (x: 0mm, y: 1.25mm),
    align: horizon,
    table.header(..("Subject", "Moments").map(name => pad(bottom: 1mm, small(name)))),
    ..bars
      .map(bar => (
        bar.label,
        {
          let width = share(bar.count, bars) * (measure - 52mm)
          box(pdf.artifact(rect(width: width, height: 2.4mm, radius: 1.2mm, fill: bright)))
          h(2mm)
          text(weight: 600, str(bar.count))
        },
      ))
      .flatten(),
  )
}

#let by-month(bars, alt) = figure(alt: alt, kind: image, block(width: 100%, align(left, grid(
  columns: (measure / calc.max(bars.len(), 8),) * bars.len(),
  align: center + bottom,
  ..bars.map(bar => {
    text(size: 8.5pt, weight: 600, str(bar.count))
    let height = if bar.count == 0 { 0mm } else { share(bar.count, bars) * 17mm }
    block(above: 1.4mm, width: 7mm, height: height, radius: (top: 1.2mm), fill: soft)
  }),
  grid.hline(stroke: 0.5pt + quiet),
  ..bars.map(bar => pad(top: 1.8mm, small(bar.label))),
  ..bars.map(bar => pad(top: 1.4mm, text(size: 7pt, fill: quiet, bar.year))),
))))

#let summary(content, size) = block(breakable: false, above: size * 1.85, {
  section-head("Summary", size: size)
  v(5mm, weak: true)
  figures(content.figures)
  v(6mm, weak: true)
  by-subject(content.subjects)
  if content.months.len() > 1 {
    v(6mm, weak: true)
    par(small[Moments by month])
    v(3mm, weak: true)
    by-month(content.months, content.monthsAlt)
  }
  v(5mm, weak: true)
  par(small(content.note))
})
