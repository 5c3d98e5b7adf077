# Model-written.
subject: design_technology
strands:
  - name: Design
    topics:
      - id: general
        name: designing and making
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Designing and making involves planning a product for a purpose, building it and checking how well it works.
          - Practical making calls for suitable materials, safe use of tools and changes when something does not work.
          - Design and technology turns an idea into a working product through planning, making and testing.
        terms: >-
          design and technology, design technology, design tech, dt, d&t, d and t, resistant materials, product design, gcse dt, gcse
          engineering, makerspace, maker space, maker club, makers faire, tinkering, tinker crate, kiwico, kiwi crate, eureka crate,
          crunchlabs, build box, engineering club, engineering challenge, young engineers, stem challenge, dyson challenge cards, james
          dyson foundation, primary engineer, smallpeice, technologystudent, builder badge, diy badge, institute of imagination, make stuff,
          home economics, maker
        weak: >-
          engineering, engineer, build, built, design, kit, workshop, construct, homemade
      - id: designing
        name: designing for a purpose
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Designing for a purpose starts with who will use a product and what it must do.
          - Sketches, labels and rough models let an idea be tested before the real materials are used.
          - Design criteria set out what a product needs, so that different ideas can be compared fairly.
        terms: >-
          design brief, design criteria, design specification, design idea, design process, design cycle, design fixation, iterative design,
          user centred, user needs, target user, intended user, client interview, prototype, mock up, mockup, blueprint, exploded diagram,
          exploded view, annotated sketch, isometric drawing, orthographic, technical drawing, working drawing, cutting list, ergonomics,
          ergonomic, anthropometric, inclusive design, biomimicry, little inventors, own invention, packaging design, accessfm, design
          folder, manufacturing specification, scamper, designed and made, modified the design, mark 2
        weak: >-
          invent, invention, gadget, contraption, designed, user, client, product, specification, iteration, nea, packaging
        pairs:
          prompt: Match each design word to its meaning.
          items:
            [
              [brief, the task to be solved],
              [prototype, an early test version],
              [user, the person it is for],
              [evaluation, judging how well it works]
            ]
      - id: cad
        name: computer-aided design and manufacture
        stages: [ks2, ks3, ks4]
        involves:
          - Computer-aided design involves building an accurate model on screen that a machine can then cut or print.
          - Digital models can be measured, altered and copied exactly before any material has been used.
          - Making from a digital file depends on exact dimensions and on knowing the limits of the machine.
        terms: >-
          cad, cad cam, computer aided design, computer aided manufacture, tinkercad, fusion 360, sketchup, onshape, solidworks, freecad, 2d
          design, techsoft, 3d print, 3d printer, 3d printing, 3d pen, 3doodler, filament, pla, stl, slicer, cura, infill, print bed, bambu,
          prusa, ender 3, thingiverse, laser cutter, laser cut, cnc, cricut, vinyl cutter, rapid prototyping, additive manufacturing, fab
          lab, extrude, calipers
        weak: >-
          tolerance, nozzle, 3d model, dimensions, engrave, supports
  - name: Make
    topics:
      - id: construction-kits
        name: building with construction kits
        stages: [eyfs, ks1, ks2]
        involves:
          - Building with kits involves choosing parts, fitting them together and adjusting a model until it holds.
          - Construction sets show how the arrangement of pieces affects the strength and balance of a model.
          - Whether copied or invented, a model depends on picturing how separate parts will make a whole.
        terms: >-
          lego, duplo, lego technic, technic, meccano, k'nex, knex, magnatiles, magna tiles, magnetic tiles, magformers, connetix, geomag,
          kapla, keva, stickle bricks, mega bloks, mobilo, brio, wooden blocks, building blocks, unit blocks, polydron, plus plus, engino,
          fischertechnik, gravitrax, marble run, airfix, revell, gunpla, model kit, ugears, rokr, lego club, lego masters, moc, construction
          set, construction kit, baseplate, instruction booklet
        weak: >-
          bricks, blocks, model, instructions, train track, pieces, assemble, rebuilt
      - id: junk-modelling
        name: making models from everyday materials
        stages: [eyfs, ks1, ks2]
        involves:
          - Model making involves cutting, shaping and joining everyday materials so that they serve a new purpose.
          - Tape, glue, tabs and slots each make a different kind of join, suited to different materials.
          - Making from scrap means picking materials for their shape and stiffness, and solving problems along the way.
        terms: >-
          junk modelling, junk model, cardboard, cardboard box, cereal box, shoebox, shoe box, egg box, loo roll, toilet roll tube, kitchen
          roll tube, yoghurt pot, bottle top, lolly stick, lollipop stick, craft stick, masking tape, duct tape, gaffer tape, sellotape,
          glue gun, hot glue, makedo, chompsaw, scrapstore, scrap store, recycling box, corrugated card, foam board, eva foam, cosplay prop,
          diorama, dolls house furniture, flange, tabs and slots, joining technique, kite making
        weak: >-
          box, tape, tube, straws, string, join, card, raft, kite
      - id: woodwork
        name: woodwork
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Woodwork involves measuring, marking, cutting and joining timber, with each tool held and used safely.
          - Wood behaves differently along and across its grain, which affects how it is cut and finished.
          - A sound wooden product depends on accurate marking out, firm joints and a smooth finish.
        terms: >-
          woodwork, woodworking, carpentry, joinery, whittle, whittling, sawing, sawed, sawn, hacksaw, tenon saw, coping saw, bow saw,
          fretsaw, scroll saw, chisel, mallet, hammer, sandpaper, sanding, sanded, hand drill, palm drill, pillar drill, pilot hole,
          countersink, dowel, plywood, mdf, balsa, pallet, offcut, dovetail, mortise, finger joint, butt joint, mitre, try square, bench
          hook, workbench, lathe, wood turning, spokeshave, wood glue, bird box, birdhouse, bird table, spoon carving, men's shed, rasp,
          varnish, wood stain, sawdust, batten, penknife, bushcraft knife, carved, jigsaw tool
        weak: >-
          wood, timber, nail, screw, drill, plank, clamp, vice, plane, grain, shelf, planter, stool, sand down
        pairs:
          prompt: Match each tool to its job.
          items:
            [
              [saw, cuts wood to length],
              [drill, makes holes],
              [sandpaper, smooths a surface],
              [clamp, holds work still],
              [hammer, drives in nails]
            ]
      - id: sewing
        name: sewing and textiles
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Sewing involves measuring and cutting fabric, then joining the pieces with stitches suited to the job.
          - Textile products depend on the choice of fabric, accurate cutting and seams that hold in use.
          - Different stitches and fastenings serve different purposes, from joining and mending to neatening and decorating.
        terms: >-
          sew, sewing, sewed, sewn, sewing machine, overlocker, bobbin, threading a needle, running stitch, back stitch, backstitch, blanket
          stitch, cross stitch, zigzag stitch, stitch, embroidery, embroider, applique, binca, seam, seam allowance, hem, unpick, tacking,
          pinking shears, dressmaking, pattern pieces, toile, bias binding, interfacing, patchwork, quilting, fat quarter, drawstring bag,
          tote bag, cushion cover, scrunchie, darning, sewing bee, textiles, hand puppet, haberdashery, press stud, needle and thread,
          velcro, buttonhole, sewed a button, pincushion, thimble, pleat, gather stitch, calico, cotton fabric, pillowcase, apron making,
          garment, fastening
        weak: >-
          fabric, needle, thread, felt, button, zip, pinned, cushion, costume, elastic, stuffing, bunting, patch
        pairs:
          prompt: Match each sewing word to its meaning.
          items:
            [
              [seam, where two pieces are joined],
              [hem, a folded and stitched edge],
              [bobbin, a small reel of thread],
              [thimble, a cover for a finger]
            ]
      - id: knitting
        name: knitting and crochet
        stages: [ks2, ks3]
        involves:
          - Knitting and crochet turn yarn into fabric by drawing loops through one another in a set order.
          - Working with yarn involves keeping an even tension, tracking stitches and putting mistakes right.
          - The thickness of the yarn and the choice of stitch decide a fabric's size and stretch.
        terms: >-
          knit, knitting, crochet, crochet hook, knitting needles, finger knitting, french knitting, knitting dolly, loom knitting, arm
          knitting, cast on, cast off, casting on, purl, garter stitch, stocking stitch, dropped stitch, ribbing, granny square, amigurumi,
          magic ring, double crochet, treble crochet, chain stitch, slip knot, yarn, ball of wool, chunky wool, skein, tension square,
          stitch marker, ravelry, woobles, drop spindle, lucet, knit and natter
        weak: >-
          wool, scarf, hook, rows, tension, beanie, blanket
      - id: repairs
        name: repairs and maintenance
        stages: [ks2, ks3, ks4]
        involves:
          - Repair and maintenance involve working out how something fits together and choosing the right tool for it.
          - Practical jobs call for careful checking, safe handling of tools and steps taken in a sensible order.
          - Taking things apart and assembling them shows what each component does and how it is fixed.
        terms: >-
          diy, repair, repair cafe, puncture, inner tube, tyre lever, brake pads, brake cable, bike maintenance, derailleur, allen key,
          spanner, socket set, screwdriver, pliers, wrench, flat pack, flatpack, ikea, rawl plug, wall plug, spirit level, grout, tiling,
          polyfilla, sealant, oil change, spark plug, changing a tyre, took apart, take apart, dismantle, reassemble, upcycle, upcycling,
          repair shop, toolbox, plumbing, u bend, bricklaying, wd40, ifixit, fixed the, unscrewed, nuts and bolts, rewired, oiled, bike
          chain
        weak: >-
          fix, mend, replace, tighten, hinge, restore, bolt, washer, tools, engine, broken, tyre
        pairs:
          prompt: Match each tool to its job.
          items: [[spanner, turns nuts], [screwdriver, turns screws], [spirit level, checks that a surface is level], [tape measure, finds a length]]
  - name: Evaluate
    topics:
      - id: evaluating
        name: evaluating products
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Evaluating a product involves testing it against its purpose and suggesting how it could be improved.
          - Existing products show how designers balance function, appearance, cost and effect on the environment.
          - Looking at how things are designed and manufactured explains why particular materials and shapes are chosen.
        terms: >-
          product analysis, existing products, evaluate my product, fit for purpose, user feedback, user testing, design museum, james
          dyson, jony ive, dieter rams, philippe starck, alessi, eames, anglepoise, how it's made, inside the factory, factory tour,
          production line, assembly line, mass production, batch production, one off production, just in time, lean manufacturing, quality
          control, planned obsolescence, life cycle assessment, product life cycle, six rs, sustainable design, circular economy, design for
          disassembly, technology push, market pull, form and function, kitemark
        weak: >-
          evaluate, manufacture, factory, redesign, improve, aesthetics, function, designer, patent, durable
  - name: Technical knowledge
    topics:
      - id: structures
        name: structures
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Building structures involves finding ways to make them stronger, stiffer and more stable under a load.
          - Wide bases, triangles and firm joints all help a structure to stay up and carry weight.
          - Testing a structure shows where it bends or topples, and so where it needs reinforcing.
        terms: >-
          spaghetti tower, spaghetti bridge, spaghetti and marshmallow, marshmallow tower, paper bridge, straw bridge, newspaper tower,
          bridge building, built a bridge, truss, cantilever, suspension bridge, beam bridge, arch bridge, strut, cross brace, bracing,
          gusset, triangulation, frame structure, shell structure, freestanding, free standing, load bearing, reinforce, stiffen, geodesic
          dome, den building, built a den, shelter building, blanket fort, lashing, pioneering, treehouse, egg drop, grand designs,
          structural engineer, bug hotel, stable structure, hold the weight, strengthen, span, girder, scaffold, framework, stiffer,
          stronger base, raft building
        weak: >-
          bridge, tower, den, shelter, structure, stable, sturdy, collapse, wobbly, frame, tarp, base, fort
        pairs:
          prompt: Match each force on a structure to what it does.
          items: [[tension, stretches], [compression, squashes], [torsion, twists], [shear, slides one part past another]]
      - id: mechanisms
        name: mechanisms
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Mechanisms such as levers, wheels, gears and cams pass on movement or change its direction and size.
          - Making a moving product involves lining up parts so that they turn or slide freely.
          - Every mechanism has an input and an output, linked by parts that pivot, rotate or slide.
        terms: >-
          mechanism, wheels and axles, axle, chassis, cam, cam toy, cam and follower, automata, automaton, linkage, levers and linkages,
          slider, split pin, pop up card, pop up mechanism, moving picture, crank, winch, winding mechanism, gear train, gearbox, gear
          ratio, cog, rack and pinion, ratchet, pulley system, pneumatic, hydraulic arm, rube goldberg, chain reaction machine, catapult,
          trebuchet, balloon car, rubber band car, go kart, soapbox, water wheel, reciprocating, rotary motion, greenpower, lever and pivot,
          flap, wind-up, propeller, conveyor, crane model, elastic band, moving parts
        weak: >-
          gear, pulley, lever, pivot, wheel, hydraulic, syringe, windmill, crane, drawbridge, vehicle, buggy
        pairs:
          prompt: Match each part to its description.
          items:
            [
              [axle, a rod that carries wheels],
              [gear, a wheel with teeth],
              [lever, a bar that moves on a pivot],
              [pulley, a grooved wheel for a rope]
            ]
      - id: electronics
        name: electronics in products
        stages: [ks2, ks3, ks4]
        involves:
          - Electronic products combine a power source with inputs, such as switches, and outputs, such as lights or motors.
          - Building electronics into a product involves making sound connections and tracing faults one step at a time.
          - Components have to be chosen, connected and housed so that a product works safely and reliably.
        terms: >-
          solder, soldering, soldering iron, desolder, pcb, circuit board, stripboard, breadboard, electronics, electronics kit, kitronik,
          heat shrink, wire strippers, copper tape, paper circuit, conductive thread, e-textiles, light up card, steady hand game, buzz
          wire, night light, bristlebot, scribble bot, doodle bot, servo, 555 timer, microcontroller, potentiometer, battery pack, battery
          holder, toggle switch, reed switch, rc car, robot kit, robot wars, vex, littlebits, electrical system, systems and control
        weak: >-
          led, motor, buzzer, switch, wired, arduino, robot, sensor, torch, alarm, drone
      - id: materials
        name: working with materials
        stages: [ks2, ks3, ks4]
        involves:
          - Working with materials involves matching properties such as strength, flexibility and weight to a product's needs.
          - Timbers, metals, polymers and fabrics each need their own methods of cutting, shaping and finishing.
          - The choice of material affects how a product is made, what it costs and how long it lasts.
        terms: >-
          metalwork, blacksmith, blacksmithing, forge, anvil, welding, brazing, rivet, pewter casting, sheet metal, tin snips, mild steel,
          ferrous, non ferrous, hardwood, softwood, manufactured board, veneer, chipboard, thermoforming, thermosetting, thermoplastic,
          vacuum forming, injection moulding, blow moulding, line bending, strip heater, perspex, acrylic sheet, smart material, shape
          memory, thermochromic, polymorph, carbon fibre, kevlar, technical textiles, stock forms, papers and boards, surface finish,
          leatherwork, powder coating, jig
        weak: >-
          material, polymer, alloy, composite, laminate, steel, aluminium, leather, filing, casting
        pairs:
          prompt: Match each material to its group.
          items: [[oak, hardwood], [pine, softwood], [plywood, manufactured board], [mild steel, ferrous metal], [copper, non-ferrous metal]]
  - name: Food and nutrition
    topics:
      - id: baking
        name: baking
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Baking involves measuring ingredients, combining them in the right order and judging when the result is ready.
          - Techniques such as creaming, rubbing in and kneading each give a bake a different texture.
          - Good baking depends on following a method closely, handling an oven safely and keeping track of time.
        terms: >-
          bake, baking, bake off, cupcake, fairy cake, victoria sponge, muffin, scone, flapjack, brownie, shortbread, gingerbread, banana
          bread, lemon drizzle, crumble, mince pie, jam tart, pastry, shortcrust, choux, meringue, macaron, cheesecake, traybake, rocky
          road, crispy cake, cinnamon roll, sourdough, focaccia, soda bread, bread rolls, knead, proving, rubbing in, creaming, buttercream,
          icing, fondant, ganache, piping bag, rolling pin, self raising, cake tin, blind bake, fudge, cookie cutter, mary berry, cookies,
          buns, tart, sponge cake, eclair, doughnut, bagel, brioche, pretzel, naan, chapati, roti, flatbread, tortilla, crumpet, waffle,
          custard, pavlova, trifle, tiramisu, truffles, toffee, honeycomb, marzipan, sprinkles, frosting, creamed the butter
        weak: >-
          cake, biscuit, cookie, bread, loaf, dough, flour, oven, batter, sieve, whisk, yeast, pie, sugar, eggs, icing sugar
        pairs:
          prompt: Match each baking word to its meaning.
          items: [[knead, work dough by hand], [sift, shake through a sieve], [prove, leave dough to rise], [grease, coat a tin with fat]]
        order:
          prompt: Put the steps of making bread in order.
          items: [weigh the ingredients, mix them into a dough, knead the dough, leave it to rise, bake it]
      - id: cooking
        name: cooking meals
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Cooking a meal involves preparing ingredients, controlling heat and timing each part to be ready together.
          - Methods such as boiling, frying and roasting change the flavour and texture of food in different ways.
          - Following or adapting a recipe calls for planning ahead, tasting and working safely in the kitchen.
        terms: >-
          cook, cooking, cookery, recipe, cookbook, made dinner, made tea, made lunch, cooked tea, from scratch, bolognese, spag bol,
          lasagne, stir fry, curry, dhal, risotto, omelette, scrambled egg, poached egg, pancake, soup, stew, casserole, shepherd's pie,
          cottage pie, fajita, macaroni cheese, toad in the hole, roast dinner, pizza dough, fresh pasta, sushi, dumpling, roux, white
          sauce, simmer, saute, fry, marinate, seasoning, hob, air fryer, slow cooker, wok, campfire cooking, hello fresh, gousto, jamie
          oliver, masterchef, chutney, saucepan, frying pan, gravy, chilli con carne, carbonara, pesto, gnocchi, paella, biryani, korma,
          tikka, ramen, noodles, tacos, burrito, enchilada, quesadilla, falafel, samosa, pakora, frittata, quiche, meatballs, burgers,
          fishcakes, kebab, couscous, porridge, french toast, jam making, garlic, herbs, spices, pudding, crumble topping, stuffed peppers,
          wedges, chips from, nuggets, goujons, kedgeree, moussaka, tagine, goulash, stroganoff, hotpot, chowder, minestrone, broth, katsu,
          teriyaki, chow mein, fried rice, spring rolls, gyoza, bhaji, paneer, jollof, plantain, pierogi, tortellini, ravioli, calzone,
          bruschetta, nachos, salsa dip, tzatziki, halloumi, shakshuka, eggy bread, toastie, jacket potato, yorkshire puddings, stuffing
          balls, sausage rolls, pasty, scotch egg, granola, overnight oats, compote, marmalade, lemon curd, cordial, lemonade, milkshake,
          sorbet, mousse, jelly making, eton mess, banoffee
        weak: >-
          dinner, meal, sauce, pasta, pizza, roast, boil, grill, pan, chef, ingredients, kitchen, jam, dish, rice, onion, sausages, chicken
        pairs:
          prompt: Match each cooking method to its meaning.
          items:
            [
              [boil, cook in fast-bubbling water],
              [fry, cook in a pan of hot oil],
              [steam, cook in water vapour],
              [roast, cook in an oven with fat]
            ]
      - id: food-preparation
        name: preparing food safely
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Preparing food involves skills such as washing, peeling, chopping and spreading, using the right utensil for each.
          - Kitchen safety rests on clean hands and surfaces, a secure grip on tools and correct storage.
          - Simple dishes depend on choosing ingredients that go together and handling them hygienically from start to finish.
        terms: >-
          chop, chopping, peel, peeler, grate, grater, dice an onion, diced, knife skills, claw grip, bridge hold, julienne, chopping board,
          crinkle cutter, safety knife, learning tower, fruit salad, fruit kebab, smoothie, coleslaw, hummus, guacamole, made sandwiches,
          own sandwich, buttering, cracking eggs, juicer, blender, ice lollies, food hygiene, food safety, cross contamination, use by date,
          best before, food poisoning, food storage, temperature probe, danger zone, allergen, utensil, garnish, wrap fillings, dips
        weak: >-
          slice, sandwich, salad, spread, mash, knife, apron, wrap, snack, squeeze, vegetables, carrots, cucumber
      - id: nutrition
        name: nutrition and meal planning
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Meal planning involves combining foods from different groups to suit the needs and tastes of those eating.
          - Labels and recipes show what a dish contains, so ingredients can be compared and swapped.
          - Choosing what to cook means weighing up nutrition, cost, flavour and any special dietary needs.
        terms: >-
          food tech, food technology, food preparation and nutrition, food prep gcse, food and nutrition, eatwell guide, eatwell plate, food
          a fact of life, meal plan, meal planning, menu planning, food label, traffic light label, nutrition label, macronutrient,
          micronutrient, dietary needs, special diet, gluten free, dairy free, vegan version, coeliac, adapt a recipe, recipe swap, sensory
          analysis, taste test, star profile, gelatinisation, coagulation, dextrinisation, caramelisation, raising agent, emulsification,
          food investigation, balanced meal, portion size
        weak: >-
          menu, nutrition, vegetarian, vegan, fibre, protein, food groups, wholemeal, flavour
        pairs:
          prompt: Match each food to its food group.
          items: [[rice, starchy foods], [carrot, fruit and vegetables], [yoghurt, dairy foods], [olive oil, oils and spreads]]
      - id: food-origins
        name: where food comes from
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Tracing where food comes from shows how ingredients are grown, reared or caught and then processed.
          - Many foods have a season, which affects their flavour, their price and how far they travel.
          - Raw ingredients such as wheat and milk pass through several stages before they reach the table.
        terms: >-
          where food comes from, farm to fork, field to fork, seasonality, seasonal food, seasonal veg, in season, food provenance, grown
          reared caught, reared, free range, red tractor, pick your own, pyo, farmers market, farm shop, flour mill, milling, grinding
          wheat, churning butter, made butter, cheese making, cheesemaking, yoghurt making, apple pressing, apple press, honey extraction,
          foraging, elderflower cordial, pickling, preserving, food processing, processed food, food waste, bean to bar, fishmonger, home
          grown
        weak: >-
          harvest, allotment, dairy, butcher, organic, orchard, produce, food miles, bakery
        pairs:
          prompt: Match each food to what it is made from.
          items: [[cheese, milk], [bread, wheat], [chips, potatoes], [chocolate, cocoa beans], [raisins, grapes]]
