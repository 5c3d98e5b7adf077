# Model-written.
subject: maths
strands:
  - name: Working mathematically
    topics:
      - id: general
        name: maths
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Maths covers number, shape, measurement and data, along with the reasoning that connects them to each other.',
            Regular maths practice builds fluency with methods and the judgement to choose a suitable one.,
            'Mathematical work involves calculating accurately, setting out the steps and checking that an answer is sensible.'
          ]
        terms: >-
          maths, math, mathematics, numeracy, arithmetic, sums, white rose, mathletics, mathseeds, maths factor, doodlemaths, doodle maths,
          conquermaths, corbettmaths, corbett, sparx, hegarty, mymaths, maths genie, dr frost, beast academy, singapore maths, maths no
          problem, mep, life of fred, math-u-see, prodigy, komodo, kumon, sumdog, matific, non calculator, non-calc, calculator paper,
          functional skills maths, 5-a-day, schofield and sims, power maths, numberphile, mathscity, igcse maths, further maths, maths
          antics, eedi, third space learning, mathswatch, mathematical, mathematician, maffs, calculation, mental strategy
        weak: >-
          khan academy, calculator, calculate, foundation paper, higher paper, workbook, amount, answer, workings
      - id: problem-solving
        name: puzzles and problem solving
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Solving problems involves deciding what is being asked, trying an approach and checking that the result fits.',
            'Puzzles call for working systematically, spotting patterns and ruling out possibilities one step at a time.',
            Mathematical reasoning means explaining why something must be true and using known facts to reach new ones.
          ]
        terms: >-
          word problem, sudoku, kakuro, kenken, magic square, logic puzzle, logic grid, brain teaser, nrich, ukmt, maths challenge, bar
          model, tower of hanoi, countdown numbers, numbers round, rubik's cube, non-verbal reasoning, trial and improvement, two-step
          problem, multi-step problem, number puzzle, murderous maths, rush hour, mastermind, nerdle, number pyramid, conjecture,
          counterexample, rummikub, parallel maths, working systematically, always sometimes never, number riddle, maths puzzle, killer
          sudoku, open middle, chess club, chess puzzles, checkmate
        weak: puzzle, logic, chess, reasoning, strategy, work out, proof
  - name: Number
    topics:
      - id: counting
        name: counting
        stages: [eyfs, ks1]
        involves:
          [
            'Counting involves saying numbers in order, matching one to each object and knowing the last gives the total.',
            Early number work links spoken numbers and written numerals with the amounts that they stand for.,
            'Comparing small groups builds an understanding of more, fewer and the same, and of number order.'
          ]
        terms: >-
          counting, count to, counted to, count backwards, numberblocks, numicon, ten frame, subitise, one more, one less, number
          recognition, numeral, door numbers, house numbers, dot to dot, counting bears, abacus, rekenrek, hundred square, number line,
          snakes and ladders, odd and even, odd number, even number, one to one correspondence, teen numbers, number formation, ordinal,
          number hunt, more or fewer, numberjacks, ten town, count the stairs, counted out, count in order, numbers to 10, numbers to 20,
          number order, number track, counted up, count on fingers, counting in, how many there were, biggest number, smallest number,
          bigger number, number cards
        weak: >-
          count, number, how many, dice, bingo, dominoes, uno, fewer, dozen, twenty, thirty, forty, fifty
      - id: place-value
        name: place value and rounding
        stages: [ks1, ks2, ks3]
        involves:
          [
            Place value explains how the position of a digit decides its worth within a larger number.,
            'Reading, ordering and rounding numbers all depend on understanding ones, tens, hundreds and the columns beyond.',
            Splitting numbers into their parts makes it easier to compare them and to estimate an answer.
          ]
        terms: >-
          place value, tens and ones, tens and units, hundreds tens, dienes, base ten, base 10, partition, arrow cards, round to the
          nearest, nearest ten, nearest hundred, rounding, significant figure, roman numeral, greater than, less than, three digit, four
          digit, two digit, big numbers, how many zeros, googol, place holder, golden beads, expanded form, upper bound, lower bound, error
          interval, ordering numbers, gattegno, ones column, tens column, place value chart, value of the digit, ten thousands, hundreds
          column, thousands column, trillion, round up, round down, unitise, nearest thousand
        weak: >-
          digit, thousand, million, billion, estimate, hundred, tens, ones
      - id: addition-subtraction
        name: addition and subtraction
        stages: [eyfs, ks1, ks2]
        involves:
          [
            'Addition and subtraction involve combining amounts, taking away and finding the difference between two numbers.',
            'Known number facts make it quicker to add and subtract, both mentally and with written methods.',
            'Adding and subtracting undo each other, so one can be used to check the other.'
          ]
        terms: >-
          addition, subtraction, subtract, adding up, add up, added up, taking away, number bond, bonds to 10, column addition, column
          subtraction, column method, carrying the one, regrouping, part whole, fact family, near doubles, count on, mental maths, mental
          arithmetic, number sentence, numbots, shut the box, yahtzee, darts score, keep score, kept score, running total, cuisenaire, sum
          swamp, pontoon, cribbage, bridging ten, find the difference, missing number, plus 1 book, take away sums, how many left, how many
          altogether, how many more, totted up, number facts, addend, minuend, subtrahend, added together, add on, scorekeeper, did the
          scoring, kept the score, in his head, in her head, in their head, makes ten, bridge through ten, complements to, how many were
          left, borrowing and carrying, plus and minus
        weak: >-
          add, plus, minus, total, take away, score, borrow, altogether, difference, equals
      - id: times-tables
        name: times tables
        stages: [ks1, ks2]
        involves:
          [
            'Times tables are the multiplication facts that underpin division, fractions and most longer written calculations.',
            'Learning tables involves counting in equal steps, noticing patterns and recalling facts in any order.',
            Quick recall of multiplication facts leaves more attention free for the harder parts of a problem.
          ]
        terms: times table, timestable, x table, ttrs, tt rockstars, times tables rock stars, hit the button, skip counting, count in 2s, count in
          twos, count in 5s, count in fives, count in tens, count in threes, multiplication facts, multiplication check, multiplication
          square, times tales, percy parker, fizz buzz, nines trick, repeated addition, 7x8, 6x7, 8x8, 9x6, 12x12, 2x, 3x, 4x, 6x, 7x, 8x,
          9x, tables practice, waldorf wheel, timetables rockstars, multiplication table, tables test, counting in 3s, counting in 4s, 11x,
          12x
        weak: tables, times, array, lots of, double
      - id: multiplication-division
        name: multiplication and division
        stages: [ks1, ks2, ks3]
        involves:
          [
            'Multiplication and division deal with equal groups, whether combining them or sharing an amount out fairly.',
            'Larger calculations are broken into manageable steps, using place value and known facts to keep track.',
            Dividing involves finding how many equal groups can be made and deciding what any remainder means.
          ]
        terms: >-
          multiplication, multiply, division, divide, divided by, long division, short division, bus stop method, long multiplication, grid
          method, lattice method, chunking, remainder, share equally, shared equally, equal groups, how many each, quotient, divisor,
          dividend, doubling, halving, napier's bones, bidmas, bodmas, order of operations, inverse operation, multiply by 10, goes into,
          split the bill, multiplied, shared between, shared out, area model, partial product, times by, multiplicand, lots of equal,
          commutative, distributive, associative, split equally, split evenly, share fairly, each person gets, tripled, twice as many, per
          person
        weak: >-
          share, left over, each, product, groups of, divisible
      - id: factors-and-powers
        name: factors, primes and powers
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Factors, multiples and primes describe how whole numbers are built from other numbers by multiplying.',
            'Powers are a short way of writing repeated multiplication, and roots reverse the same process.',
            Looking at the structure of numbers helps with simplifying calculations and handling very large or small values.
          ]
        terms: prime number, prime factor, factor tree, factor pair, hcf, lcm, highest common factor, lowest common multiple, sieve of eratosthenes,
          square number, cube number, square root, cube root, indices, index laws, index notation, standard form, surd, rationalise the
          denominator, powers of ten, to the power of, divisibility, composite number, prime climb, exponent, irrational number, reciprocal,
          factor bug, common multiple, negative indices, fractional indices, prime factorisation, perfect number
        weak: prime, factor, multiple, power, squared, cubed, root
      - id: negative-numbers
        name: negative numbers
        stages: [ks2, ks3]
        involves:
          [
            Negative numbers extend the number line below zero and describe things such as temperatures and debts.,
            Calculating across zero involves keeping track of both the size and the direction of each change.,
            Ordering positive and negative numbers shows that values become smaller the further they fall below zero.
          ]
        terms: negative number, minus number, below zero, directed number, integer, positive and negative numbers, two negatives, minus times a
          minus, count through zero, across zero, zero pair, double sided counters, absolute value, less than zero, subtracting a negative,
          adding negatives, minus points, goal difference, under par, temperature difference, past zero, sign rules, negative values,
          ordering negatives, multiplying negatives, negative answer, minus temperatures
        weak: negative, minus, zero, overdrawn
      - id: fractions
        name: fractions
        stages: [ks1, ks2, ks3]
        involves:
          [
            'Fractions describe equal parts of a whole, whether that is a shape, an object or a quantity.',
            'Working with fractions involves naming parts, comparing their sizes and recognising when two are worth the same.',
            The bottom number of a fraction counts the equal parts and the top shows how many are taken.
          ]
        terms: >-
          fraction, numerator, denominator, equivalent fraction, improper fraction, mixed number, top heavy, common denominator, fraction
          wall, unit fraction, halves, quarters, thirds, fifths, sixths, eighths, three quarters, two thirds, halves and quarters, equal
          parts, simplest form, lowest terms, cancel down, keep change flip, fraction of an amount, pizza fractions, 1/2, 1/4, 3/4, 1/3,
          2/3, 1/8, fraction strips, fraction circles, adding fractions, multiplying fractions, dividing fractions, twelfths, fractional,
          half of, quarter of, a third of, a fifth, three eighths, cut into quarters, cut in half, equal pieces, equal slices, non-unit
          fraction
        weak: half, quarter, third, slice, simplify, whole
      - id: decimals
        name: decimals
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Decimals extend place value beyond the ones column to show tenths, hundredths and still smaller parts.',
            Comparing and calculating with decimals depends on lining up digits that have the same place value.,
            Converting between fractions and decimals makes it possible to compare quantities given in different forms.
          ]
        terms: decimal, decimal point, decimal place, tenths, hundredths, thousandths, recurring decimal, fdp, ordering decimals, terminating
          decimal, nought point, zero point, 0.5, 0.25, 0.75, 0.1, one dp, 2dp, decimal equivalent, adding decimals, multiplying decimals,
          dividing decimals, decimal number, decimal fraction, tenths column
        weak: point, convert
      - id: percentages
        name: percentages
        stages: [ks2, ks3, ks4]
        involves:
          [
            'A percentage gives an amount as a number of parts in every hundred, which makes comparisons easier.',
            'Finding a percentage often starts from a simple one, such as ten per cent, and builds up.',
            'Discounts, interest and price rises are all worked out as a percentage of a starting amount.'
          ]
        terms: percentage, percent, per cent, percentage increase, percentage decrease, percentage change, reverse percentage, compound interest,
          simple interest, depreciation, multiplier, discount, sale price, half price, vat, service charge, out of 100, 10%, 20%, 25%, 50%,
          15%, 30%, profit margin, mark up, growth and decay, percent off, percentage of an amount, original price, 5%, 40%, 75%, percentage
          profit
        weak: sale, interest, tip, off
  - name: Measurement
    topics:
      - id: money
        name: money
        stages: [eyfs, ks1, ks2]
        involves:
          [
            'Handling money involves recognising coins and notes, totalling amounts and working out the change that is due.',
            'Calculating with pounds and pence puts adding, subtracting and comparing numbers to an everyday use.',
            'Comparing prices involves estimating totals, checking them and deciding what a given amount will cover.'
          ]
        terms: >-
          coin, pence, penny, pennies, piggy bank, pocket money, money box, counting change, right change, how much change, worked out the
          change, pounds and pence, fiver, tenner, 1p, 2p, 5p, 10p, 20p, 50p, play shop, playing shops, toy till, cash register, monopoly,
          banker, receipt, best buy, unit price, price per, value for money, exact money, pop to the shops, money match, coppers, quid,
          cheaper, counted her money, counted his money, paid with, the right coins, total cost, price tag, shopping bill, pounds and,
          worked out the cost, could afford, enough money, how much it cost, added up the prices, cheapest, better value, per 100g,
          multipack, three for two, £
        weak: >-
          money, change, price, pound, shop, cost, till, budget, pay, spend, afford, cash, cheap
      - id: time
        name: telling the time
        stages: [ks1, ks2, ks3]
        involves:
          [
            Working with time involves reading clocks and calendars and finding how long it is between events.,
            'Time is measured in linked units, from seconds and minutes up to weeks, months and years.',
            'Clocks, timetables and calendars are used to put events in order and to plan ahead.'
          ]
        terms: >-
          tell the time, telling the time, told the time, o'clock, half past, quarter past, quarter to, analogue clock, digital clock, clock
          face, 24 hour clock, 24-hour, am and pm, big hand, little hand, minute hand, hour hand, bus timetable, train timetable, how long
          until, how many minutes, elapsed time, easyread, seconds in a minute, time interval, what time, minutes past, sand timer, read the
          clock, journey time, ten past, five past, twenty past, twenty to, ten to, how long till, minutes until, minutes left, hours and
          minutes, analogue
        weak: >-
          clock, calendar, timetable, duration, stopwatch, timer, minutes, time, seconds
      - id: measuring
        name: measuring length, mass and capacity
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          [
            'Measuring involves choosing a suitable unit and tool, then reading the scale with care and accuracy.',
            'Lengths, weights and capacities can be estimated first, then measured and compared using the same units.',
            Converting between units relies on knowing how many of the smaller unit make up the larger.
          ]
        terms: >-
          tape measure, metre stick, trundle wheel, centimetre, millimetre, cm, mm, kilogram, millilitre, grams to kilograms, measuring jug,
          balance scales, bucket balance, reading scales, heavier, lighter, heaviest, longest, shortest, taller, height chart, hand span,
          non-standard units, metric, imperial, convert units, inches, feet and inches, miles to km, half full, holds more, how tall, how
          heavy, measured the length, measured the height, metre rule, litres and millilitres, stones and pounds, longer than, shorter than,
          estimate the length, measurement, kilometre, ounces, pints, yards, tonne, weighed and compared
        weak: >-
          measure, weigh, scales, ruler, length, height, weight, gram, litre, metre, capacity, mass, ml, kg, distance
      - id: area-volume
        name: perimeter, area and volume
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Perimeter, area and volume measure the distance around a shape, the surface covered and the space inside.',
            Finding the size of a shape involves taking the right measurements and applying a suitable formula.,
            'Complicated shapes can be split into simpler ones, whose measurements are then worked out and combined.'
          ]
        terms: perimeter, area of a, surface area, square metre, square centimetre, cubic, cm2, m2, length times width, base times height, compound
          shape, rectilinear, counting squares, volume of a cuboid, volume of a cylinder, frustum, floor area, how much carpet, how many
          tiles, area of a triangle, composite shape, square units, cubic centimetre, cubic metre, area of a rectangle, volume of a prism,
          volume of a sphere
        weak: area, volume, width, cross section
      - id: calendars
        name: days, months and calendars
        stages: [eyfs, ks1, ks2]
        involves:
          [
            'Calendars arrange days into weeks, months and years, so that dates can be found and compared.',
            Working with dates involves knowing the order of days and months and counting the gaps between them.,
            'Words such as yesterday, tomorrow and fortnight describe when events happen in relation to one another.'
          ]
        terms: how many sleeps, how many days, how many weeks, days of the week, months of the year, leap year, fortnight, yesterday and tomorrow,
          thirty days has september, days until, weeks until, today's date, days in a year, wall calendar, before and after, crossing off
          the days, days in a month, days in a week, what day is it, how many months, order the months, days till
        weak: calendar, date, month, countdown
  - name: Geometry
    topics:
      - id: shapes
        name: shapes and their properties
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          [
            'Shapes are named and sorted by properties such as their sides, corners, faces and edges.',
            Making and handling shapes shows how flat figures fit together and how solids are formed from them.,
            Describing a shape precisely involves noticing which features stay the same when it is turned or resized.
          ]
        terms: >-
          2d shape, 3d shape, shape hunt, shape sorter, polygon, pentagon, hexagon, octagon, rectangle, quadrilateral, rhombus, trapezium,
          parallelogram, isosceles, equilateral, scalene, cuboid, cylinder, sphere, vertices, vertex, faces and edges, net of a cube,
          tetrahedron, dodecahedron, platonic solid, tangram, pattern blocks, geoboard, polydron, magnatiles, geometry, semicircle,
          triangular prism, plans and elevations, mobius strip, heptagon, nonagon, decagon, oblong, regular polygon, number of sides,
          octahedron, icosahedron, trapezoid, prism faces, sides and corners, 2d
        weak: >-
          shape, triangle, square, circle, cube, cone, pyramid, prism, net, corner, side, oval, edges, kite
      - id: angles
        name: angles and constructions
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Angles measure an amount of turn, and can be estimated, drawn and calculated in degrees.',
            Facts about lines and shapes allow missing angles to be worked out without measuring them.,
            'Accurate geometric drawing relies on careful use of a ruler, a protractor and a pair of compasses.'
          ]
        terms: protractor, right angle, acute, obtuse, reflex angle, interior angle, exterior angle, alternate angles, corresponding angles,
          co-interior, vertically opposite, angles in a triangle, angles on a straight line, missing angle, parallel lines, perpendicular,
          bisector, bisect, loci, locus, pair of compasses, set square, 90 degrees, 180 degrees, 360 degrees, three figure bearing,
          congruent, angle facts, angle sum, angles in a polygon, measure angles, angle measurer
        weak: angle, degree, parallel, bearing, construction, tangent
      - id: position-symmetry
        name: position and symmetry
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Position and movement can be described exactly using turns, directions and coordinates on a grid.',
            'Reflecting, rotating and sliding a shape changes where it sits while keeping its size the same.',
            Symmetry and position involve noticing how points and shapes relate to a line or a centre.
          ]
        terms: >-
          symmetry, symmetrical, line of symmetry, mirror line, rotational symmetry, tessellation, tessellate, coordinates, co-ordinates,
          quadrant, x axis, y axis, battleships, quarter turn, half turn, clockwise, anticlockwise, positional language, centre of rotation,
          enlargement, translate a shape, reflect a shape, column vector, along the corridor, plot points, transformations, midpoint,
          similar shapes, symmetry line, reflective symmetry, order of rotation, invariant point, line of reflection, cartesian, translation
          vector, rotation and reflection, similarity, congruence
        weak: >-
          reflection, rotation, translation, vector, grid, position, left and right, rotate, reflect, axis
      - id: trigonometry
        name: Pythagoras and trigonometry
        stages: [ks3, ks4]
        involves:
          [
            Pythagoras' theorem and trigonometry connect the sides and angles of triangles so that unknown values can be found.,
            'Triangle problems involve labelling the sides, choosing the right relationship and rearranging it to solve.',
            Heights and distances that are hard to measure can be calculated from a suitable right-angled triangle.
          ]
        terms: pythagoras, pythagorean triple, hypotenuse, trigonometry, trig, sohcahtoa, soh cah toa, sine, cosine, sin cos tan, sine rule, cosine
          rule, opposite and adjacent, angle of elevation, angle of depression, clinometer, exact trig values, inverse tan, right-angled
          triangle, 3 4 5 triangle, missing side, unit circle, a squared plus b squared, pythagoras theorem, trig ratios, sine graph,
          tangent ratio, 3d trig, half ab sin c, trig graphs
        weak: theorem, adjacent, tan, cos, diagonal
      - id: circles
        name: circles
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Every measurement of a circle can be worked out from its radius, using the number pi.',
            The distance around any circle is a little over three times the distance across its centre.,
            'Circle geometry names parts such as arcs, chords and tangents and describes how they are related.'
          ]
        terms: circumference, radius, diameter, pi, pi day, arc length, sector area, area of a circle, circle theorem, cyclic quadrilateral,
          alternate segment, parts of a circle, pi r squared, 3.14, concentric, radii, angle at the centre, angle in a semicircle, minor
          arc, major arc, segment of a circle, quarter circle, 2 pi r, circle formula
        weak: circle, chord, tangent, arc, sector
  - name: Ratio and proportion
    topics:
      - id: ratio
        name: ratio and proportion
        stages: [ks2, ks3, ks4]
        involves:
          [
            Ratio and proportion describe how quantities compare and how they change together when scaled up or down.,
            Scaling a quantity involves multiplying every part by the same number so that the relationship holds.,
            'Rates compare two different measures, and finding the value of one unit often unlocks the problem.'
          ]
        terms: ratio, direct proportion, inverse proportion, inversely proportional, unitary method, scale factor, scale up, scale down, scaled the
          recipe, scale drawing, share in a ratio, simplify ratios, parts to, conversion graph, golden ratio, constant of proportionality,
          double number line, for every, equivalent ratio, ratio table, part to whole, proportional, multiplicative relationship, ratio
          notation
        weak: proportion, scale, rate, mph, per
      - id: rates
        name: speed and other rates
        stages: [ks3, ks4]
        involves:
          [
            'A rate compares two different measures, such as the distance travelled in each hour of a journey.',
            'Speed, distance and time are linked, so knowing any two allows the third to be calculated.',
            Working with rates involves keeping units consistent and finding the amount for a single unit.
          ]
        terms: speed distance time, average speed, miles per gallon, miles per hour, compound measure, rate of change, unit rate, hourly rate, km
          per hour, pace per km, fuel cost, mpg, flow rate, formula triangle, rates of pay, arrival time, exchange rate, currency
          conversion, kilometres per hour, cost per mile, pounds to euros, pay per hour, litres per minute
        weak: mph, speed, rate, per, density
  - name: Algebra
    topics:
      - id: patterns-sequences
        name: patterns and sequences
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Patterns and sequences follow a rule, which can be spotted, described and used to predict what comes next.',
            Continuing a sequence involves looking at how each step relates to the one before it.,
            Describing the rule behind a pattern is an early step towards making general statements in algebra.
          ]
        terms: repeating pattern, abab, ab pattern, number pattern, number sequence, nth term, term to term, fibonacci, triangular number, pascal's
          triangle, arithmetic sequence, geometric sequence, quadratic sequence, linear sequence, common difference, what comes next,
          continue the pattern, growing pattern, matchstick pattern, fractal, sierpinski, next term, function machine, geometric
          progression, find the rule, position to term, pattern rule, sequence rule, abb pattern
        weak: pattern, sequence, rule, term
      - id: algebra
        name: expressions and equations
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Algebra uses letters to stand for numbers, so that general rules and unknown values can be written down.',
            Solving an equation involves doing the same thing to both sides until the unknown stands alone.,
            'Expressions can be simplified, expanded and rearranged into different forms that have exactly the same value.'
          ]
        terms: >-
          algebra, algebraic, solve for x, find x, linear equation, simultaneous equation, factorise, factorising, expand brackets,
          expanding brackets, like terms, change the subject, rearrange formula, coefficient, dragonbox, inequalities, unknown on both
          sides, algebra tiles, polynomial, binomial, inverse function, composite function, solving equations, simplify expressions,
          calculus, solve the equation, solving for x, single bracket, algebraic fraction, algebraic proof, form an equation, x and y,
          substitution, substitute into, identity and equation, iteration formula, variable x
        weak: >-
          equation, formula, expression, substitute, unknown, variable, brackets, inequality, solve, expand, linear
      - id: graphs
        name: graphs of equations
        stages: [ks3, ks4]
        involves:
          [
            'Graphs turn an equation into a picture, showing how one quantity changes as another one varies.',
            'Plotting a graph involves working out pairs of values, marking them accurately and joining the points.',
            The steepness of a line and the places where it crosses the axes each carry meaning.
          ]
        terms: y=mx+c, y = mx + c, mx+c, straight line graph, linear graph, y intercept, y-intercept, parabola, quadratic graph, cubic graph,
          reciprocal graph, exponential graph, table of values, desmos, geogebra, equation of a line, equation of a circle, rise over run,
          asymptote, area under a curve, sketch the curve, graph transformation, real-life graph, gradient of a line, graphical calculator,
          plotting graphs, line segment, graphical solution, gradient and intercept, tangent to a curve, non-linear graph
        weak: gradient, graph, intercept, plot, axes, turning point, curve
      - id: quadratics
        name: quadratic equations
        stages: [ks4]
        involves:
          [
            'Quadratic equations include a squared term and can have two solutions, one solution or no real solution.',
            'Solving a quadratic involves choosing between factorising, completing the square and using the standard formula.',
            The solutions of a quadratic equation show where its curved graph meets the horizontal axis.
          ]
        terms: quadratic, quadratic formula, quadratic equation, double brackets, completing the square, difference of two squares, discriminant,
          factorise quadratics, x squared, foil method, trinomial, quadratic inequality, b squared minus 4ac, roots of the equation, triple
          brackets, quadratic expression, solving quadratics, perfect square, two solutions, ax2+bx+c, expanding binomials
        weak: roots, turning point
  - name: Statistics
    topics:
      - id: charts
        name: charts and tables
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Handling data involves collecting information, organising it in a table and showing it in a suitable chart.',
            Reading a chart means checking its labels and scale before comparing values and drawing conclusions.,
            Sorting and recording results makes it easier to see which are most common and how groups differ.
          ]
        terms: >-
          tally, tally chart, bar chart, bar graph, block graph, pictogram, pie chart, line graph, venn diagram, carroll diagram, frequency
          table, two-way table, scatter graph, line of best fit, histogram, frequency density, cumulative frequency, box plot, stem and
          leaf, frequency polygon, data handling, statistics, sort by colour, sorted by size, time series, stratified sample, misleading
          graph, tallied, dual bar chart, discrete data, continuous data, data collection sheet, draw a graph, five bar gate, data set,
          dataset, frequency chart, bivariate, sampling method, statistical, infographic data
        weak: >-
          chart, graph, survey, data, table, sort, correlation, questionnaire, frequency
      - id: averages
        name: averages and spread
        stages: [ks2, ks3, ks4]
        involves:
          [
            'An average sums up a set of numbers with one typical value, while the range shows their spread.',
            'The mean, median and mode each describe the centre of some data in a different way.',
            Comparing sets of data involves choosing a suitable average and noticing the effect of unusual values.
          ]
        terms: mean median mode, median, the mean, mean average, mode and range, averages, work out the average, batting average, average score,
          interquartile range, quartile, outlier, modal class, estimated mean, grouped data, standard deviation, middle value, moving
          average, weighted mean, measure of spread, central tendency, goals per game, find the mean, calculate the mean, find the mode,
          find the range, summary statistics, lower quartile, upper quartile, average height
        weak: average, mean, mode, range, spread, stats
      - id: probability
        name: probability
        stages: [ks3, ks4]
        involves:
          [
            'Probability measures how likely something is, on a scale that runs from impossible to certain.',
            Working out chances involves listing the possible outcomes and counting those that give a particular result.,
            Repeated trials show how actual results compare with what the theory predicts in the long run.
          ]
        terms: >-
          probability, tree diagram, sample space, relative frequency, mutually exclusive, independent events, conditional probability, coin
          toss, coin flip, heads or tails, two dice, rolling a six, fifty fifty, even chance, what are the odds, the odds of, chances of,
          likelihood, monty hall, expected outcome, biased dice, without replacement, permutation, frequency tree, equally likely, set
          notation, theoretical probability, experimental probability, probability scale, least likely, possible outcomes, how likely,
          likely or unlikely, fair dice, combinations
        weak: chance, odds, likely, dice, spinner, random, outcome, lottery
