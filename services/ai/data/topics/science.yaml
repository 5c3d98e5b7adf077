# Model-written.
subject: science
strands:
  - name: Working scientifically
    topics:
      - id: general
        name: science
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Science is the study of the natural world through observation, measurement and carefully tested explanations.
          - Biology, chemistry and physics each rely on asking questions and weighing the evidence for an answer.
          - Scientific work links things that can be seen and measured with ideas about why they happen.
        terms: >-
          science, scientific, scientist, biology, chemistry, physics, chem, combined science, triple science, double award, mystery
          science, mel science, theatre of science, science museum, we the curious, techniquest, thinktank, catalyst, crest award, royal
          institution, christmas lectures, maddie moate, magic school bus, scishow, cognito, freesciencelessons, required practical,
          horrible science, ada twist, emily's wonder lab, glasgow science centre, winchester science centre, sci, steve mould, veritasium,
          kurzgesagt, bill nye, science max, science fair, science week, science club, science kit, nina and the neurons, primrose kitten,
          life sciences, biologist, chemist in a lab, physicist, laboratory, stem club, lab session, sciencey, bio paper, phys, enquiry
          question
        weak: >-
          stem, eureka, lab, kiwico, curiosity box, mark rober, specimen
      - id: experiments
        name: planning and carrying out experiments
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - An experiment involves making a prediction, changing one thing at a time and recording what happens.
          - Fair testing means keeping other conditions the same so that results can be properly compared.
          - Drawing a conclusion depends on careful observations, repeated measurements and noticing results that do not fit.
        terms: >-
          experiment, fair test, hypothesis, independent variable, dependent variable, control variable, test tube, beaker, bunsen burner,
          pipette, conical flask, lab coat, apparatus, anomalous result, anomaly, repeatable, reproducible, results table, peer review,
          hazard symbol, practical write up, comparative test, scientific enquiry, systematic error, safety goggles, petri dish, meniscus,
          measuring cylinder, stopclock, data logger, reliable results, random error, risk assessment, control group, line of best fit,
          scientific method, changed one thing, keep the same, tripod and gauze, predicted which, tested which, to see which, to see what
          happens, to see if, prediction was, hand lens, observations
        weak: >-
          predict, test, observe, investigate, conclusion, variable, results, magnifying glass, thermometer, evidence, method, goggles
        order:
          prompt: "Put the steps of an experiment in order."
          items: ["ask a question", "make a prediction", "carry out the test", "draw a conclusion"]
  - name: Biology
    topics:
      - id: plants
        name: plants and how they grow
        stages: [eyfs, ks1, ks2]
        involves:
          - Plant study covers what seeds need to germinate and the jobs of roots, stems, leaves and flowers.
          - Growing plants shows how water, light and warmth affect the change from seed to mature plant.
          - Flowering plants have a life cycle that includes germination, growth, pollination and the scattering of seeds.
        terms: >-
          germinate, germination, seedling, cress, broad bean, bean in a jar, sunflower seed, pollination, pollen, stamen, stigma, sepal,
          anther, petal, seed dispersal, sprout, sow, allotment, veg patch, runner bean, chit potatoes, tuber, taproot, plant cutting,
          propagate, celery in food colouring, venus flytrap, avocado stone, kew gardens, eden project, repot, wilt, dandelion clock, parts
          of a plant, nectar, cotyledon, radicle, ovule, carpel, pollinator, seed tray, seed packet, grass head, mustard and cress, carrot
          top, what plants need, bulbs sprouting, shoot and root, sapling, tulip, crocus, hyacinth, amaryllis, tomato plant, bean plant,
          sunflower, succulent, houseplant, botany, botanic, pollinate, pips, grow towards the light
        weak: >-
          plant, seed, root, shoot, bulb, stem, flower, grow, garden, gardening, compost, soil, greenhouse, tomato, cactus, daffodil, bloom,
          weed, watering, windowsill
        pairs:
          prompt: "Match each part of a plant to its job."
          items: [["roots", "take in water"], ["leaves", "make food"], ["petals", "attract insects"], ["stem", "holds the plant up"]]
        order:
          prompt: "Put a plant's growth in order, starting with the seed."
          items: ["seed", "seedling", "flower", "fruit"]
      - id: trees-and-wild-plants
        name: trees, wild plants and fungi
        stages: [eyfs, ks1, ks2]
        involves:
          - Identifying trees, wild plants and fungi relies on looking closely at shape, colour and where they grow.
          - Trees can be told apart by their leaves, bark and seeds, and grouped as deciduous or evergreen.
          - Naming what grows in the wild involves comparing features and checking them against a guide or key.
        terms: >-
          deciduous, evergreen, conifer, oak, beech, sycamore, horse chestnut, silver birch, hawthorn, hazel, conker, acorn, catkin, pine
          cone, wildflower, bluebell, snowdrop, foxglove, fungi, fungus, toadstool, fly agaric, spore print, lichen, moss, fern, tree id,
          leaf id, nature walk, nature journal, nature table, nature study, woodland trust, arboretum, forage, wild garlic, tree rings,
          mycelium, ash tree, elm, willow tree, rowan, yew, ivy, larch, spruce, alder, maple, blackthorn, elderberry, bramble, dock leaf,
          thistle, clover, buttercup, daisy, dandelion, primrose, cowslip, campion, orchid, bracken, gorse, heather, puffball, bracket
          fungus, gall, sap
        weak: >-
          tree, leaf, leaves, bark, woods, mushroom, nettle, blackberry, forest school, holly, twig, berries, woodland
        pairs:
          prompt: "Match each tree to its seed or fruit."
          items: [["oak", "acorn"], ["horse chestnut", "conker"], ["pine", "cone"], ["sycamore", "winged seed"]]
      - id: animals
        name: animals and their features
        stages: [eyfs, ks1, ks2]
        involves:
          - Animals are compared by their bodies, what they eat and how they care for their young.
          - Studying animals covers their basic needs and the differences between mammals, birds, fish, reptiles and amphibians.
          - Watching an animal closely shows how its body and behaviour help it to feed and stay safe.
        terms: >-
          mammal, reptile, amphibian, carnivore, herbivore, omnivore, nocturnal, zoo, zookeeper, safari park, whipsnade, marsupial,
          hedgehog, badger, otter, red squirrel, meerkat, giraffe, elephant, cheetah, lemur, gecko, snake skin, animal tracks, bat detector,
          trail camera, deadly 60, steve backshall, attenborough, wild kratts, springwatch, lambing, sloth, warm blooded, cold blooded,
          gorilla, axolotl, pangolin, orangutan, komodo dragon, koala, kangaroo, chameleon, crocodile, animal facts, schleich, petting zoo,
          wildlife park, stoat, weasel, vole, shrew, dormouse, squirrel, hare, beaver, wolf, lynx, leopard, jaguar, panda, rhino, hippo,
          zebra, camel, llama, alpaca, monkey, chimp, baboon, gibbon, hyena, wombat, platypus, armadillo, anteater, capybara, tapir, bison,
          moose, reindeer, polar bear, lizard, iguana, adder, grass snake, slow worm, cobra, boa, alligator, salamander, rodent, piglet,
          calf, foal, antlers, hooves, udder, burrow, droppings, paw prints, venom, zoology, zoologist, creature, pellet, scat, spraint,
          sett, warren, drey, hoofprint, ruminant, cud, mane, tusk, trunk, whiskers, snout, pouch and joey, breed of, antelope, wildebeest,
          buffalo, warthog, mongoose, porcupine, raccoon, skunk, chinchilla, gerbil, ferret, pine marten, wildcat, boar, grizzly, panther,
          cougar, ocelot, aardvark, okapi, manatee, dugong, terrapin, python snake, rattlesnake, viper, bearded dragon
        weak: >-
          animal, pet, farm, vet, fox, deer, bat, lion, tiger, snake, guinea pig, wildlife, fur, tortoise, rabbit, hamster, sheep, cow,
          goat, pig, claws
        pairs:
          prompt: "Match each animal to its group."
          items: [["frog", "amphibian"], ["snake", "reptile"], ["badger", "mammal"], ["robin", "bird"], ["salmon", "fish"]]
      - id: birds
        name: birds
        stages: [eyfs, ks1, ks2]
        involves:
          - Birds are identified by their size, plumage, song and the places where they feed and nest.
          - The shape of a bird's beak and feet gives clues to its food and way of life.
          - Bird study takes in feathers and flight, nesting, raising young and the reasons why some species migrate.
        terms: >-
          birdwatch, bird watching, rspb, bird hide, blue tit, great tit, goldfinch, chaffinch, blackbird, sparrow, starling, murmuration,
          wren, heron, kingfisher, woodpecker, red kite, buzzard, kestrel, osprey, peregrine, owl pellet, barn owl, bird of prey, falconry,
          fledgling, birdsong, dawn chorus, merlin app, slimbridge, wwt, puffin, plumage, talon, moorhen, big garden birdwatch, nest box,
          swallows, swifts, mallard, coot, cygnet, gannet, curlew, nuthatch, ornithology, webbed feet, magpie, crow, jackdaw, rook, raven,
          jay, pigeon, dove, thrush, dunnock, wagtail, skylark, cuckoo, pheasant, goose, geese, gull, cormorant, oystercatcher, egret,
          grebe, eagle, hawk, falcon, penguin, flamingo, ostrich, parrot, hummingbird, birds migrate
        weak: >-
          bird, nest, beak, feather, robin, owl, duck, swan, binoculars, bird feeder, migrate, wings, hen
        pairs:
          prompt: "Match each bird to its young."
          items: [["swan", "cygnet"], ["goose", "gosling"], ["duck", "duckling"], ["owl", "owlet"]]
      - id: minibeasts
        name: minibeasts
        stages: [eyfs, ks1, ks2]
        involves:
          - Minibeasts are small animals without backbones, told apart by their legs, wings and body parts.
          - Finding minibeasts involves searching small habitats and noticing which conditions each kind of creature prefers.
          - Insects, spiders, worms and snails each have a part to play in pollination, decay or food chains.
        terms: >-
          minibeast, mini beast, bug hunt, insect, woodlouse, woodlice, earthworm, wormery, centipede, millipede, ladybird, beetle, earwig,
          ant farm, ant colony, slug, snail, arachnid, thorax, abdomen, antennae, exoskeleton, pooter, moth trap, bumblebee, beehive,
          beekeeper, waggle dance, dragonfly, grasshopper, stick insect, aphid, creepy crawlies, pitfall trap, bug hotel, bug pot, bug
          viewer, bug box, spider web, cranefly, shield bug, lacewing, hoverfly, butterfly count, entomology, hornet, weevil, cockroach,
          locust, mantis, scorpion, tarantula, mosquito, midge, damselfly, mayfly, proboscis, six legs, eight legs, under logs, hive
        weak: >-
          bug, worm, spider, bee, ant, moth, wasp, log, cobweb, fly
        pairs:
          prompt: "Match each minibeast to its description."
          items: [["spider", "has eight legs"], ["snail", "carries a shell"], ["bee", "collects nectar"], ["earthworm", "burrows without legs"]]
      - id: life-cycles
        name: animal life cycles
        stages: [eyfs, ks1, ks2]
        involves:
          - Life cycles describe how an animal begins life, grows into an adult and has young of its own.
          - Some animals resemble their parents from birth, while others change form completely through metamorphosis as they grow.
          - Comparing life cycles shows how mammals, birds, amphibians and insects develop in different ways and at different speeds.
        terms: >-
          life cycle, lifecycle, frogspawn, frog spawn, tadpole, froglet, caterpillar, chrysalis, cocoon, pupa, pupate, larva, larvae,
          metamorphosis, insect lore, painted lady, incubator, candling eggs, hatch, hatchling, nymph, moult, offspring, gestation, triops,
          sea monkeys, mealworm, toadspawn, butterfly garden, butterfly kit, butterfly house, hatching eggs, ducklings hatched, baby
          animals, egg tooth, chick embryo, brooder, silkworm, grub, back legs, spawning, live young, shed its skin
        weak: >-
          butterfly, frog, chick, egg, newt, toad, kitten
        order:
          prompt: "Put the life of a frog in order, starting with the egg."
          items: ["frogspawn", "tadpole", "froglet", "frog"]
      - id: habitats
        name: habitats and food chains
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Habitats provide the food, water and shelter that the living things found there need to survive.
          - Food chains show how living things depend on one another, beginning with producers such as green plants.
          - Ecology looks at where organisms live and how a change in one population affects the others.
        terms: >-
          habitat, microhabitat, food chain, food web, predator, prey, decomposer, ecosystem, ecology, pond dipping, pond dip, water
          boatman, pond skater, quadrat, transect, biodiversity, trophic level, biomass, interdependence, bioaccumulation, carbon cycle,
          nitrogen cycle, abiotic, biotic, nature reserve, wildlife trust, apex predator, decomposition, terrarium, bioblitz, keystone
          species, scavenger, detritivore, pyramid of numbers, invasive species, eutrophication, symbiosis, parasite, pond net, who eats
          who, ecologist
        weak: >-
          pond, producer, consumer, rot, decay, endangered, hedgerow, meadow, compost heap
        order:
          prompt: "Put this food chain in order, starting with the producer."
          items: ["leaf", "caterpillar", "blue tit", "sparrowhawk"]
      - id: sea-life
        name: sea life
        stages: [eyfs, ks1, ks2]
        involves:
          - Sea life ranges from tiny plankton to whales, each suited to a particular part of the ocean.
          - Marine animals are compared by how they breathe, move, feed and protect themselves in salt water.
          - Studying life in the sea and on the shore involves identifying creatures and noticing where each lives.
        terms: >-
          rock pool, rockpool, rockpooling, aquarium, sea life centre, anemone, limpet, barnacle, hermit crab, starfish, jellyfish, octopus,
          squid, shark, whale, dolphin, orca, seahorse, plankton, seaweed, mermaid's purse, cuttlefish, gills, blue planet, octonauts,
          marine biology, stingray, anglerfish, bioluminescence, mussel, sea urchin, echolocation, manta ray, narwhal, walrus, pufferfish,
          clownfish, blenny, whelk, razor clam, strandline, seal pup, tentacle, marine life, lobster, shrimp, prawn, eel, clam, oyster,
          cockle, scallop, kelp, sponge animal, porpoise, minnow, stickleback, salmon leap, trout, blowhole
        weak: >-
          crab, seal, shell, fish, coral, turtle, beach, fin
        pairs:
          prompt: "Match each sea creature to its feature."
          items: [["octopus", "eight arms"], ["crab", "pincers"], ["whale", "blowhole"], ["limpet", "cone-shaped shell"]]
      - id: classification
        name: classifying living things
        stages: [ks1, ks2, ks4]
        involves:
          - Classification sorts living things into groups according to the features that they have in common.
          - Identification keys use a series of questions about visible features to narrow down a living thing.
          - Grouping organisms starts with what makes something alive and leads on to kingdoms, families and species.
        terms: >-
          classification key, dichotomous key, vertebrate, invertebrate, linnaeus, taxonomy, binomial, genus, phylum, mrs gren, living and
          non living, never alive, five kingdoms, mollusc, crustacean, arthropod, organism, living things, three domains, archaea,
          identification key, branching key, animal groups, sorting animals, latin name, scientific name, life processes, living or dead,
          once alive, echinoderm, annelid, cephalopod, monotreme, protoctista, evolutionary tree, woese
        weak: >-
          classify, species, kingdom, backbone, alive
        pairs:
          prompt: "Match each animal to its group."
          items: [["crab", "crustacean"], ["snail", "mollusc"], ["spider", "arachnid"], ["ant", "insect"]]
      - id: seasons
        name: seasonal change
        stages: [eyfs, ks1]
        involves:
          - Seasonal change involves noticing how daylight, weather, plants and animals alter over the course of a year.
          - Each season brings its own signs in nature, from opening buds to falling leaves and frost.
          - Following the seasons means observing the same things at different times and describing what has changed.
        terms: >-
          signs of spring, signs of autumn, seasonal change, four seasons, hibernate, hibernation, day length, days getting shorter, leaves
          changing colour, autumn leaves, equinox, shortest day, longest day, phenology, nature's calendar, exploring nature with children,
          first frost, bare branches, signs of winter, signs of summer, season wheel, autumn walk, spring walk, winter walk, autumn colours,
          falling leaves, leaf fall, first snowdrops, darker evenings, lighter evenings, tree through the year, autumnwatch, winterwatch,
          storing food for winter, changing seasons, nature in winter
        weak: >-
          season, autumn, winter, spring, summer, bud, blossom, frost, solstice
        order:
          prompt: "Put the seasons in order, starting with spring."
          items: ["spring", "summer", "autumn", "winter"]
      - id: senses
        name: the body and the senses
        stages: [eyfs, ks1]
        involves:
          - The five senses gather information about the world through the eyes, ears, nose, tongue and skin.
          - Learning about the body involves naming its parts and linking each one with what it does.
          - Sight, hearing, smell, taste and touch each pick up something different about the things around us.
        terms: >-
          five senses, senses, body parts, parts of the body, taste buds, taste test, smell test, feely bag, sense of smell, sense of touch,
          blindfold tasting, sweet sour salty, umami, fingerprint, human body, inside my body, smelling pots, nostril, 5 senses, sense of
          taste, sense of hearing, sense of sight, senses walk, guess the smell, guess the taste, label the body, body outline, body book,
          pupil dilation, goosebumps, how we smell, how we taste, olfactory, touch test, mystery box
        weak: >-
          smell, taste, touch, blindfold, tongue, elbow, skin, body
        pairs:
          prompt: "Match each sense to its body part."
          items: [["sight", "eyes"], ["hearing", "ears"], ["smell", "nose"], ["taste", "tongue"]]
      - id: skeleton
        name: skeletons and muscles
        stages: [ks2, ks3]
        involves:
          - The skeleton supports the body, protects its organs and works with muscles to produce movement.
          - Muscles work in pairs, pulling on bones so that the body can bend at its joints.
          - Studying bones involves naming them, locating the joints and comparing the skeletons of different animals.
        terms: >-
          skeleton, skull, ribcage, rib, femur, tibia, humerus, pelvis, vertebrae, patella, clavicle, tendon, ligament, cartilage, bone
          marrow, hinge joint, ball and socket, antagonistic muscles, biceps, triceps, x-ray, xray, anatomy, biomechanics, kneecap, ulna,
          fibula, scapula, sternum, cranium, phalanges, jawbone, spinal column, skeletal system, muscular system, synovial, muscles
          contract, funnybones, knuckle
        weak: >-
          bone, muscle, joint, spine, fracture, knee
        pairs:
          prompt: "Match each bone to its place."
          items: [["skull", "head"], ["femur", "thigh"], ["patella", "knee"], ["humerus", "upper arm"]]
      - id: digestion
        name: teeth, nutrition and digestion
        stages: [ks2, ks3, ks4]
        involves:
          - Digestion breaks food down into nutrients that are small enough for the body to absorb and use.
          - The digestive system runs from the teeth to the intestines, with each part doing a different job.
          - Nutrition covers what the body needs from food and how teeth, stomach and enzymes release it.
        terms: >-
          digestion, digestive system, digest, oesophagus, small intestine, large intestine, villi, enzyme, amylase, lipase, protease, bile,
          pancreas, saliva, peristalsis, incisor, molar, canine teeth, enamel, types of teeth, gut bacteria, benedict's, biuret, food tests,
          iodine test, stomach acid, nutrient, gall bladder, active site, denature, gullet, rectum, colon, intestine, chyme, premolar, milk
          teeth, tooth decay, emulsify, lock and key, poo experiment, bowel, digestive, where food goes
        weak: >-
          stomach, teeth, tooth, liver, poo, gut, protein, carbohydrate, starch, vitamin, tummy
        order:
          prompt: "Put the journey of food in order."
          items: ["mouth", "oesophagus", "stomach", "small intestine", "large intestine"]
      - id: heart-and-lungs
        name: the heart, blood and lungs
        stages: [ks2, ks3, ks4]
        involves:
          - The heart pumps blood through vessels, carrying oxygen from the lungs to every part of the body.
          - Breathing and circulation work together to supply the body with oxygen and remove carbon dioxide.
          - Studying circulation covers the heart's chambers, the contents of blood and why the pulse rate changes.
        terms: >-
          circulatory system, circulation, artery, arteries, vein, capillary, ventricle, atrium, aorta, red blood cell, platelet, plasma,
          haemoglobin, stethoscope, alveoli, diaphragm, trachea, bronchi, gas exchange, lung, lung capacity, respiration, aerobic
          respiration, anaerobic respiration, lactic acid, blood vessel, operation ouch, blood group, atria, vena cava, pulmonary, coronary,
          bronchiole, windpipe, deoxygenated, oxygenated, heart dissection, blood pressure, oxygen debt, respiratory system, pulse rate,
          heartbeat, heart rate and, breathing rate
        weak: >-
          heart, blood, pulse, heart rate, oxygen, breathing, organ, valve
        pairs:
          prompt: "Match each part to its job."
          items:
            [
              ["heart", "pumps blood"],
              ["arteries", "carry blood away from the heart"],
              ["veins", "return blood to the heart"],
              ["lungs", "take in oxygen"]
            ]
      - id: cells
        name: cells
        stages: [ks3, ks4]
        involves:
          - Cells are the basic units of living things, with parts that each carry out a particular job.
          - Cell biology compares plant and animal cells and explains how substances move in and out of them.
          - Microscopes reveal how cells are built and how they are organised into tissues and organs.
        terms: >-
          microscope, onion skin, cheek cell, plant cell, animal cell, cell membrane, cell wall, cytoplasm, mitochondria, vacuole, ribosome,
          organelle, mitosis, osmosis, diffusion, active transport, stem cell, eukaryote, prokaryote, magnification, specialised cell,
          unicellular, amoeba, coverslip, amoeba sisters, tardigrade, cell biology, cell division, cell cycle, plasmid, differentiation,
          concentration gradient, partially permeable, objective lens, micrograph, paramecium, euglena, cell model, meristem
        weak: >-
          cell, nucleus, slide, tissue, membrane
        pairs:
          prompt: "Match each part of a cell to its job."
          items:
            [
              ["nucleus", "holds genetic material"],
              ["membrane", "controls what enters and leaves"],
              ["mitochondria", "release energy"],
              ["chloroplast", "absorbs light"]
            ]
      - id: photosynthesis
        name: photosynthesis
        stages: [ks3, ks4]
        involves:
          - Photosynthesis uses light to turn carbon dioxide and water into glucose, releasing oxygen in the process.
          - Leaves are adapted to absorb light and exchange gases, while specialised tubes carry water and sugars.
          - The rate at which a plant makes food depends on light, temperature and carbon dioxide.
        terms: >-
          photosynthesis, photosynthesise, chlorophyll, chloroplast, stomata, guard cell, xylem, phloem, transpiration, translocation,
          palisade, mesophyll, limiting factor, pondweed, elodea, root hair cell, phototropism, auxin, light intensity, variegated leaf,
          starch test, destarch, leaf structure, waxy cuticle, spongy layer, potometer, gravitropism, geotropism, tropism, gibberellin,
          plant hormones, bioenergetics, plants make food, oxygen bubbles, leaf cross section
        weak: >-
          glucose, carbon dioxide, sunlight
        pairs:
          prompt: "Match each part to its job."
          items: [["xylem", "carries water"], ["phloem", "carries sugars"], ["stomata", "let gases in and out"], ["chlorophyll", "absorbs light"]]
      - id: microbes
        name: microbes and disease
        stages: [ks2, ks3, ks4]
        involves:
          - Microbes include bacteria, viruses and some fungi, which may be useful, harmless or a cause of disease.
          - Studying microorganisms covers the conditions in which they multiply and the ways in which they spread.
          - The body resists infection with barriers and white blood cells, which vaccines and medicines can support.
        terms: >-
          microbe, microorganism, micro-organism, bacteria, pathogen, antibody, antibodies, antigen, antibiotic, immune system, white blood
          cell, phagocyte, lymphocyte, vaccine, herd immunity, agar, mouldy bread, communicable disease, malaria, monoclonal, fermentation,
          microbiology, protist, aseptic, microbiome, e coli, salmonella, antibiotic resistance, mrsa, placebo, double blind, antitoxin,
          immunity, zone of inhibition, culture plate, mould experiment, infection and response, yeast balloon, microscopic
        weak: >-
          germ, virus, mould, yeast, infection, disease, vaccination, penicillin
        pairs:
          prompt: "Match each illness to its cause."
          items: [["measles", "a virus"], ["salmonella poisoning", "a bacterium"], ["athlete's foot", "a fungus"], ["malaria", "a protist"]]
      - id: nerves-and-hormones
        name: nerves, hormones and reproduction
        stages: [ks3, ks4]
        involves:
          - Nerves and hormones carry the signals that coordinate the body's responses, growth and reproductive cycles.
          - The nervous system sends rapid electrical messages, while hormones travel more slowly in the blood.
          - Human biology includes how the body keeps its internal conditions steady and how new life develops.
        terms: >-
          nervous system, neuron, neurone, synapse, reflex arc, receptor, effector, homeostasis, endocrine, insulin, glucagon, adrenaline,
          thyroxine, pituitary, kidney, nephron, thermoregulation, cerebellum, ruler drop, reaction time, gamete, fertilisation, placenta,
          embryo, foetus, reproductive system, negative feedback, spinal cord, cerebral cortex, medulla, hypothalamus, neurotransmitter,
          oestrogen, progesterone, fsh, dialysis, vasodilation, umbilical cord, zygote, stimulus, gland, diabetes, eyeball, uterus, sperm,
          ovary, menstrual cycle, sweat, shiver, hiccups, yawn, sneeze, bruise, scab, skin layers, dizzy
        weak: >-
          brain, nerve, hormone, reflex, blood sugar, womb, reproduction
        order:
          prompt: "Put a reflex in order, starting with the stimulus."
          items: ["stimulus", "receptor", "sensory neurone", "motor neurone", "muscle"]
      - id: genetics
        name: inheritance and genes
        stages: [ks2, ks3, ks4]
        involves:
          - Inheritance explains how characteristics pass from parents to offspring and why individuals still differ from one another.
          - Genes are sections of DNA that carry the instructions behind many of a living thing's features.
          - Genetics involves tracing features through generations and separating inherited differences from those caused by surroundings.
        terms: >-
          dna, gene, genetics, chromosome, allele, punnett square, recessive, genotype, phenotype, heterozygous, homozygous, meiosis,
          mutation, mendel, double helix, rosalind franklin, genome, genetic engineering, cloning, inherited trait, eye colour, tongue
          rolling, selective breeding, cystic fibrosis, heredity, hereditary, genetic cross, base pairs, nucleotide, crispr, dolly the
          sheep, polydactyly, watson and crick, dna extraction, identical twins, protein synthesis, dominant gene
        weak: >-
          inherit, inheritance, dominant, variation, trait
        order:
          prompt: "Put these in order from smallest to largest."
          items: ["gene", "chromosome", "nucleus", "cell"]
      - id: evolution
        name: evolution and adaptation
        stages: [ks2, ks3, ks4]
        involves:
          - Adaptations are features that help a living thing to survive in the place where it lives.
          - Natural selection explains how helpful inherited features become more common in a population over many generations.
          - Evidence for evolution comes from fossils and from comparing the bodies and genes of living species.
        terms: >-
          evolution, evolve, natural selection, darwin, finches, peppered moth, survival of the fittest, adaptation, camouflage, mimicry,
          blubber, common ancestor, speciation, lamarck, origin of species, alfred wallace, vestigial, down house, hms beagle, evolutionary,
          fossil record, beak shapes, mass extinction, human evolution, hominid, primate, dodo, extremophile, suited to its environment,
          blubber glove, moth an evolution story, convergent evolution, missing link, artificial selection, adaptive
        weak: >-
          adapt, adapted, extinct, extinction, galapagos
        pairs:
          prompt: "Match each animal to an adaptation."
          items: [["camel", "fat stored in a hump"], ["polar bear", "thick white-looking fur"], ["giraffe", "very long neck"], ["duck", "webbed feet"]]
      - id: fossils
        name: fossils and dinosaurs
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Fossils are the preserved remains or traces of living things from a very long time ago.
          - Fossil bones, teeth and footprints give evidence of how extinct animals looked, moved and fed.
          - Studying prehistoric life involves how fossils form in layers of rock and what they can reveal.
        terms: >-
          fossil, fossil hunting, dinosaur, dino, ammonite, belemnite, trilobite, t rex, tyrannosaurus, triceratops, stegosaurus,
          diplodocus, velociraptor, spinosaurus, ichthyosaur, plesiosaur, pterosaur, palaeontologist, paleontology, cretaceous, triassic,
          jurassic, coprolite, charmouth, lyme regis, natural history museum, megalodon, dippy, brachiosaurus, iguanodon, ankylosaurus,
          pterodactyl, sauropod, theropod, fossilised, prehistoric planet, walking with dinosaurs, dino dig, crinoid
        weak: >-
          mary anning, amber, prehistoric, mammoth
        order:
          prompt: "Put the making of a fossil in order."
          items: ["an animal dies", "sediment buries it", "the layers harden into rock", "erosion uncovers the fossil"]
  - name: Chemistry
    topics:
      - id: materials
        name: everyday materials
        stages: [eyfs, ks1, ks2]
        involves:
          - Materials are compared by properties such as hardness, flexibility, transparency and whether they let water through.
          - Sorting materials involves telling an object apart from the substance that it is made of.
          - Testing a material's properties shows why it suits some purposes and would be useless for others.
        terms: >-
          waterproof, absorbent, absorb, properties of materials, everyday materials, bendy, brittle, stretchy, oobleck, cornflour and
          water, gloop, non newtonian, slime, viscosity, soak up, wood metal plastic, man made material, squash bend twist, polymer,
          composite, surface tension, sorting materials, testing materials, hard or soft, rough or smooth, natural materials, water
          resistant, absorbency, malleable, elasticity, durable, best material, sodium polyacrylate, smart materials, keep teddy dry,
          ceramics and polymers
        weak: >-
          material, flexible, rigid, plastic, rubber, glass, metal, property, texture
        pairs:
          prompt: "Match each material to a property."
          items: [["glass", "see-through"], ["rubber", "stretchy"], ["sponge", "absorbent"], ["iron", "magnetic"]]
      - id: states-of-matter
        name: solids, liquids and gases
        stages: [eyfs, ks2, ks3, ks4]
        involves:
          - Solids, liquids and gases behave differently, and heating or cooling can change one into another.
          - Changes of state include melting, freezing, evaporating and condensing, all of which can be reversed.
          - The arrangement and movement of particles explain why solids keep their shape while liquids and gases flow.
        terms: >-
          states of matter, solid liquid gas, change of state, melting point, boiling point, freezing point, evaporate, evaporation,
          condense, condensation, sublimation, dry ice, particle model, particle theory, latent heat, brownian motion, salt on ice, ice
          melting, water vapour, frozen in ice, thaw, icicle, kinetic theory, ice excavation, ice experiment, melting ice, melting chocolate
          experiment, solidify, vaporise, cooling curve, heating curve, gas pressure, reversible change, liquid nitrogen, puddle drying,
          supercooled, melted fastest, boiling water, vapour
        weak: >-
          ice, melt, freeze, frozen, steam, boil, solid, liquid, gas, particle, ice cube, kettle
        pairs:
          prompt: "Match each change to its name."
          items: [["solid to liquid", "melting"], ["liquid to solid", "freezing"], ["liquid to gas", "evaporating"], ["gas to liquid", "condensing"]]
      - id: mixtures
        name: mixtures and separating them
        stages: [ks2, ks3, ks4]
        involves:
          - Mixtures can be separated by methods such as sieving, filtering and evaporating, depending on what they contain.
          - Some substances dissolve to form a solution, while others stay separate however much they are stirred.
          - Working with mixtures involves noticing how substances combine and whether the originals can be recovered.
        terms: >-
          dissolve, soluble, insoluble, solute, solvent, solubility, saturated solution, filtration, filter paper, chromatography,
          distillation, crystallisation, crystal growing, grow crystals, salt crystals, borax, oil and water, immiscible, emulsion, lava
          lamp, skittles in water, magic milk, separating mixtures, rf value, pure substance, epsom salts, filtrate, residue, suspension,
          decant, distil, evaporating basin, condenser, rock salt, sugar crystals, alum, walking water, water filter, dilute, formulation,
          sieving and filtering, separate the, saltwater, salt water, seawater, concentration, washing up liquid, gummy bears, pepper and
          soap
        weak: >-
          mixture, solution, filter, sieve, crystal, separate, potion, food colouring, salt
        pairs:
          prompt: "Match each mixture to a way of separating it."
          items:
            [
              ["sand and water", "filtering"],
              ["salt and water", "evaporating"],
              ["iron filings and sand", "using a magnet"],
              ["coloured inks", "chromatography"]
            ]
      - id: reactions
        name: chemical reactions
        stages: [ks2, ks3, ks4]
        involves:
          - Chemical reactions make new substances, often with signs such as fizzing, heat or a change of colour.
          - In a reaction the atoms of the starting substances are rearranged, and none is created or destroyed.
          - Studying reactions involves observing what changes and finding what makes it happen faster or more slowly.
        terms: >-
          chemical reaction, bicarb and vinegar, baking soda and vinegar, bicarb, mentos, elephant toothpaste, hydrogen peroxide, reactant,
          exothermic, endothermic, combustion, oxidation, rusting, rate of reaction, activation energy, collision theory, equilibrium, le
          chatelier, haber process, thermal decomposition, irreversible change, word equation, chemistry set, fire triangle, limewater,
          precipitate, flame test, alka seltzer, vinegar volcano, bicarb volcano, baking soda volcano, fizzy experiment, conservation of
          mass, bond energy, reaction profile, disappearing cross, squeaky pop, glowing splint, reversible reaction, chemical change,
          tarnish, flame, candle under a jar, limiting reactant, yield, atom economy, baking powder test, bubbled over, bath bomb, steel
          wool, magnesium ribbon, glow stick, oxidise, combust, corrode, catalase
        weak: >-
          reaction, react, fizz, vinegar, rust, chemical, burn, baking soda, foam, explode
        pairs:
          prompt: "Match each term to its meaning."
          items:
            [
              ["reactant", "a starting substance"],
              ["product", "a substance that is made"],
              ["catalyst", "speeds up a reaction"],
              ["exothermic", "gives out heat"]
            ]
      - id: acids
        name: acids and alkalis
        stages: [ks3, ks4]
        involves:
          - Acids and alkalis are told apart with indicators and placed on the pH scale by their acidity.
          - An acid and an alkali neutralise one another, producing a salt and water as they react.
          - Work on acids covers everyday examples, the colour changes of indicators and reactions with other substances.
        terms: >-
          acid, alkali, alkaline, acidic, ph, ph scale, litmus, universal indicator, red cabbage indicator, neutralisation, neutralise,
          titration, burette, hydrochloric, sulfuric, sulphuric, sodium hydroxide, phenolphthalein, antacid, copper sulfate, egg in vinegar,
          citric acid, ph paper, ph strips, ph meter, cabbage water, cabbage indicator, nitric acid, acetic acid, acids and bases, hydrogen
          ions, making salts, soluble salt, methyl orange, bouncy egg, naked egg, indigestion tablets, acidity
        weak: >-
          indicator, neutral, base, red cabbage, lemon juice
        order:
          prompt: "Put these in order from lowest pH to highest."
          items: ["lemon juice", "pure water", "baking soda solution", "oven cleaner"]
      - id: atoms
        name: atoms, elements and the periodic table
        stages: [ks3, ks4]
        involves:
          - Elements are each made of one kind of atom and are arranged in the periodic table.
          - Atoms contain protons, neutrons and electrons, and their arrangement explains how an element behaves and bonds.
          - Chemical symbols and formulae show which atoms a substance contains and in what proportions they combine.
        terms: >-
          atom, periodic table, proton, neutron, electron, electron shell, atomic number, isotope, ion, ionic bond, covalent, metallic
          bonding, molecule, molymod, mendeleev, noble gas, halogen, alkali metal, dot and cross, relative formula mass, molar mass,
          avogadro, empirical formula, balancing equations, graphene, hydrogen, helium, sodium, chemical symbol, nanoparticle, rutherford,
          atomic structure, mass number, valence, electron configuration, transition metal, giant lattice, fullerene, plum pudding model,
          bohr, stoichiometry, chemical formula, chlorine, potassium, lithium, calcium, sulfur, oxide, chloride, carbonate, sulfate, ionic,
          intermolecular, allotrope
        weak: >-
          element, compound, bonding, mole, formula, carbon, symbol
        pairs:
          prompt: "Match each element to its symbol."
          items: [["oxygen", "O"], ["iron", "Fe"], ["sodium", "Na"], ["gold", "Au"], ["carbon", "C"]]
      - id: earth-resources
        name: metals, fuels and the atmosphere
        stages: [ks3, ks4]
        involves:
          - Chemistry explains how useful metals and fuels are obtained from the Earth and what using them releases.
          - Raw materials from the Earth and air are separated and processed according to their chemical properties.
          - The study of Earth's resources covers metal ores, crude oil and the gases in the atmosphere.
        terms: >-
          reactivity series, displacement reaction, electrolysis, electrode, anode, cathode, electrolyte, ore, blast furnace, alloy,
          corrosion, crude oil, hydrocarbon, alkane, alkene, fractional distillation, polymerisation, organic chemistry, early atmosphere,
          potable water, redox, magnesium, electroplating, carboxylic, bromine water, life cycle assessment, half equation, metal
          extraction, smelting, bauxite, cryolite, galvanising, phytomining, bioleaching, monomer, ester, ethanol, fuel cell, composition of
          air
        weak: >-
          cracking, atmosphere, copper, zinc, aluminium, nitrogen, methane
        order:
          prompt: "Put these metals in order, most reactive first."
          items: ["potassium", "magnesium", "iron", "copper", "gold"]
      - id: rocks
        name: rocks and soils
        stages: [ks2, ks3]
        involves:
          - Rocks are compared by their appearance and properties, and grouped by the way in which they formed.
          - Igneous, sedimentary and metamorphic rocks form through cooling, the pressing of layers, or heat and pressure.
          - Studying rocks and soils involves examining grains and crystals and testing hardness and how water passes through.
        terms: >-
          igneous, sedimentary, metamorphic, rock cycle, granite, basalt, sandstone, obsidian, pumice, quartz, amethyst, geode, mineral,
          mohs, scratch test, rock collection, rock tumbler, geology, gemstone, types of rock, soil sample, humus, loam, pyrite, gneiss,
          schist, shale, mudstone, feldspar, mica, calcite, agate, fool's gold, geologist, rock samples, rock identification, soil layers,
          topsoil, subsoil
        weak: >-
          rock, soil, pebble, slate, marble, chalk, limestone, permeable, stone
        pairs:
          prompt: "Match each rock to its description."
          items:
            [
              ["granite", "igneous with large crystals"],
              ["chalk", "soft white and sedimentary"],
              ["marble", "metamorphic and formed from limestone"],
              ["pumice", "volcanic and full of holes"]
            ]
  - name: Physics
    topics:
      - id: forces
        name: forces and motion
        stages: [eyfs, ks2, ks3, ks4]
        involves:
          - Forces are pushes and pulls that can change an object's speed, its direction or its shape.
          - Gravity, friction and air resistance all affect how things fall, slide and come to a stop.
          - Studying motion involves comparing how objects move and identifying the forces that are acting on them.
        terms: >-
          friction, gravity, air resistance, water resistance, push and pull, newton, newton meter, newton's laws, resultant force, balanced
          forces, acceleration, velocity, terminal velocity, momentum, inertia, hooke's law, stopping distance, cars down a ramp, balloon
          rocket, bottle rocket, stomp rocket, aerodynamic, streamlined, pendulum, thrust, centre of mass, free body diagram, paper
          helicopter, force meter, distance time graph, velocity time graph, f=ma, deceleration, fulcrum, centripetal, spring constant,
          simple machines, water rocket, galileo's experiment, rolled furthest, went furthest, slowed down, lift and drag, weightless,
          elastic limit, mass and weight, speed of
        weak: >-
          force, ramp, parachute, speed, drag, lever, pulley, paper aeroplane, motion, mass, moment, slope, push, pull
        pairs:
          prompt: "Match each force to what it does."
          items:
            [
              ["gravity", "pulls things towards the Earth"],
              ["friction", "slows surfaces that rub"],
              ["upthrust", "pushes up in water"],
              ["air resistance", "slows a parachute"]
            ]
      - id: floating
        name: floating, density and pressure
        stages: [eyfs, ks2, ks3, ks4]
        involves:
          - Whether something floats depends on its weight and the upward push of the fluid around it.
          - Density compares mass with volume, which explains why objects of the same size can behave differently.
          - Air and water press on everything in them, producing effects such as floating, suction and upthrust.
        terms: >-
          float or sink, sink or float, floating and sinking, buoyancy, buoyant, upthrust, density, denser, density tower, archimedes, water
          displacement, air pressure, water pressure, atmospheric pressure, cartesian diver, foil boat, siphon, pascal, egg in salt water,
          vacuum, eureka can, displaces water, less dense, more dense, liquid layers, floating egg, floating orange, dancing raisins, why
          boats float, why ships float, pressure in liquids, can crush, bernoulli, suction, plimsoll line, what floats, sink or
        weak: >-
          float, sink, sank, pressure, bath, dense, hydraulic, bubble
        pairs:
          prompt: "Match each term to its meaning."
          items:
            [
              ["density", "mass per unit of volume"],
              ["pressure", "force per unit of area"],
              ["upthrust", "upward push of a fluid"],
              ["weight", "pull of gravity on an object"]
            ]
      - id: magnets
        name: magnets
        stages: [eyfs, ks2, ks3, ks4]
        involves:
          - Magnets attract some metals without touching them, and their poles can attract or repel one another.
          - Investigating magnetism involves testing which materials are attracted and how far a magnet's pull reaches.
          - Every magnet has two poles and is surrounded by a field in which magnetic forces act.
        terms: >-
          magnet, magnetic, magnetism, magnetic field, iron filings, repel, electromagnet, solenoid, bar magnet, horseshoe magnet, magnet
          wand, neodymium, motor effect, left hand rule, ferrofluid, electromagnetic induction, magnetise, lodestone, maglev, magnetic pole,
          magnetic force, non magnetic, magnetic or not, magnet hunt, magnet fishing, attract and repel, field lines, plotting compass, flux
          density, generator effect, dynamo, homopolar motor, permanent magnet, induced magnet, step up transformer, like poles
        weak: >-
          attract, pole, paperclip, transformer
        pairs:
          prompt: "Match each case to what happens."
          items:
            [
              ["two north poles", "push apart"],
              ["north and south poles", "pull together"],
              ["magnet near wood", "nothing happens"],
              ["compass needle", "points north"]
            ]
      - id: electricity
        name: electricity and circuits
        stages: [ks2, ks3, ks4]
        involves:
          - Electric current flows only around a complete circuit, passing through components such as bulbs and switches.
          - Work on electricity covers charge, conductors and insulators, and how changing a circuit affects its components.
          - Circuit diagrams use standard symbols to show how cells, wires and other components are connected.
        terms: >-
          electricity, electric circuit, series circuit, parallel circuit, circuit diagram, snap circuits, crocodile clips, voltage, volt,
          ammeter, voltmeter, multimeter, ohm, resistor, potential difference, static electricity, van de graaff, lemon battery, potato
          clock, electrical conductor, diode, thermistor, alternating current, hot wires, faraday, coulomb, balloon on hair, complete
          circuit, simple circuit, squishy circuits, electric current, electrostatic, amps, ohm's law, live wire, earth wire, direct
          current, national grid, plasma ball, rubbed a balloon, electrical charge
        weak: >-
          circuit, battery, bulb, wire, switch, buzzer, current, resistance, conductor, insulator, static, charge, fuse, led, motor
        pairs:
          prompt: "Match each component to its job."
          items: [["cell", "supplies energy"], ["switch", "opens and closes the circuit"], ["bulb", "gives light"], ["buzzer", "makes a sound"]]
      - id: light
        name: light and shadows
        stages: [eyfs, ks2, ks3, ks4]
        involves:
          - Light travels in straight lines, and shadows form wherever an opaque object blocks its path.
          - Studying light covers where it comes from, how it reflects or bends and how eyes detect it.
          - Mirrors, lenses and prisms change the path of light, and white light contains many colours.
        terms: >-
          light source, refraction, refract, opaque, translucent, transparent, periscope, kaleidoscope, pinhole camera, ray diagram, angle
          of incidence, convex lens, concave, retina, cornea, optics, visible spectrum, white light, shadow length, sundial, light travels,
          camera obscura, optical illusion, splitting light, casting shadows, shadow tracing, shadow stick, light and dark, light beam, ray
          box, law of reflection, focal length, optic nerve, colour filters, dispersion of light, speed of light, newton's disc, luminous,
          fibre optic, reflection of light, spectrum, rainbow forms, torch and
        weak: >-
          light, shadow, torch, mirror, reflect, reflection, prism, rainbow, lens, eye
        pairs:
          prompt: "Match each word to its meaning."
          items:
            [
              ["transparent", "can be seen through clearly"],
              ["translucent", "lets some light through"],
              ["opaque", "blocks all light"],
              ["luminous", "gives out its own light"]
            ]
      - id: sound
        name: sound and waves
        stages: [ks2, ks3, ks4]
        involves:
          - Sounds are made by vibrations, which travel as waves through solids, liquids and gases to the ear.
          - Waves carry energy from place to place and are described by their size and their frequency.
          - Studying vibrations and waves involves how they begin, what they pass through and how they are detected.
        terms: >-
          sound wave, vibration, vibrate, string telephone, cup phone, tuning fork, eardrum, cochlea, decibel, amplitude, wavelength, hertz,
          ultrasound, oscilloscope, transverse wave, longitudinal wave, electromagnetic spectrum, infrared, ultraviolet, radio waves, speed
          of sound, soundproof, ripple tank, doppler, sound travels, soundwave, dancing rice, sound insulation, inner ear, ear canal,
          ossicles, sonar, resonance, wave speed, compression and rarefaction, em spectrum, microwaves and x-rays, chladni, how we hear,
          frequency and pitch, waves travel, thunder
        weak: >-
          sound, echo, pitch, wave, frequency, volume, slinky, ear
        pairs:
          prompt: "Match each vibration to its sound."
          items: [["faster", "higher"], ["slower", "lower"], ["bigger", "louder"], ["smaller", "quieter"]]
      - id: energy
        name: energy and heat
        stages: [ks3, ks4]
        involves:
          - Energy is transferred between stores when things move, warm up or cool down, but is never destroyed.
          - Heat passes from warmer places to cooler ones by conduction, convection and radiation, and insulation slows it.
          - Following energy through a system shows how much is transferred usefully and how much is wasted.
        terms: >-
          energy transfer, energy store, kinetic energy, potential energy, gravitational potential, joule, watt, kilowatt hour, sankey
          diagram, conduction, convection, thermal insulator, specific heat capacity, conservation of energy, work done, thermal energy,
          thermal camera, solar oven, dissipate, heat loss, newton's cradle, gpe, elastic potential, chemical energy, heat transfer,
          convection current, thermal conductivity, energy efficiency calculation, wasted energy, useful energy, internal energy, leslie
          cube, power rating, keeping warm experiment, kilojoule, energy chain
        weak: >-
          energy, heat, insulation, efficiency, power, solar panel, flask, temperature
        pairs:
          prompt: "Match each object to its main energy store."
          items: [["moving car", "kinetic"], ["stretched spring", "elastic"], ["battery", "chemical"], ["hot drink", "thermal"]]
      - id: radioactivity
        name: radioactivity
        stages: [ks4]
        involves:
          - Radioactive decay happens when an unstable nucleus changes, giving out alpha, beta or gamma radiation.
          - Half-life is the time taken for half the unstable nuclei in a sample to decay.
          - Nuclear physics covers the uses and hazards of radiation and the energy released by fission and fusion.
        terms: >-
          radioactive, radioactivity, half life, half-life, alpha particle, beta particle, gamma ray, geiger counter, nuclear fission,
          nuclear fusion, uranium, radium, ionising, background radiation, irradiation, chain reaction, becquerel, nuclear reactor, cern,
          quark, quantum, nuclear decay, decay equation, alpha decay, beta decay, alpha radiation, gamma radiation, carbon dating, control
          rods, plutonium, polonium, radon, sievert, radioisotope, particle physics, hadron collider
        weak: >-
          radiation, nuclear, marie curie, einstein
        order:
          prompt: "Put these in order, least penetrating first."
          items: ["alpha", "beta", "gamma"]
      - id: space
        name: Earth and space
        stages: [eyfs, ks2, ks3, ks4]
        involves:
          - The solar system is made up of the Sun and the planets and moons held in orbit.
          - Movements of the Earth and Moon explain day and night, the year and the Moon's phases.
          - Astronomy involves observing the sky and comparing the sizes, distances and movements of objects in space.
        terms: >-
          solar system, planet, jupiter, saturn, mars, venus, neptune, uranus, pluto, moon phases, phases of the moon, eclipse, orbit,
          telescope, stargazing, constellation, orion, milky way, galaxy, black hole, supernova, big bang, red shift, comet, asteroid,
          meteor, planetarium, astronaut, astronomy, nasa, iss, space station, tim peake, brian cox, jodrell bank, space centre, light year,
          gibbous, nebula, northern lights, perseids, dwarf planet, exoplanet, mars rover, james webb, hubble, spacex, stellarium, red
          giant, neutron star, kuiper belt, waxing, waning, day and night, earth's axis, sun and moon, lunar, solar eclipse, spacecraft,
          astronomer, aurora, big dipper, the plough, cassiopeia, pleiades, sirius, andromeda, gas giant, voyager, artemis mission
        weak: >-
          space, moon, star, sun, rocket, mercury, earth, satellite, universe, crater, night sky
        order:
          prompt: "Put these planets in order, nearest the Sun first."
          items: ["Mercury", "Venus", "Earth", "Mars", "Jupiter"]
