# Model-written.
subject: history
strands:
  - name: History
    topics:
      - id: general
        name: history
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - History is the study of how people lived in the past and why things changed over time.
          - Learning about the past involves placing events in order and asking what caused them and what followed.
          - Historical knowledge is built from the objects, buildings and records that earlier generations have left behind.
        terms: >-
          history, historical, historian, horrible histories, story of the world, our island story, homeschool history, you're dead to me,
          greg jenner, lucy worsley, dan snow, history hit, english heritage, cadw, historic scotland, re-enactment, reenactment, living
          history, olden days, british museum, oversimplified, mysteries in time, historic house, historic royal palaces, absolute history,
          rest is history, history lesson, history project, history club, ks3 history, time travellers, history of the world, ruth goodman,
          tony robinson, dk eyewitness history, handling collection, costumed guide, historic, in the past, years ago, reign, period
          costume, how people lived, used to live, in those days, bygone, antique, 1500s, 1600s, 1700s, 1800s, 1900s, cannon, quill,
          parchment, wax seal, galleon, cavalry, infantry, treaty, abdication, noble, aristocrat, duke, earl, colonist, settlers, chieftain,
          warrior, plunder, besieged, assassination, uprising, reformer, regime, back then, at the time, would have lived, how they lived,
          what life was like, 18th century, 19th century, 17th century, 16th century
        weak: >-
          museum, national trust, the past, ancient, century, stately home, heritage, ruins, long ago, king, queen, past, battle, throne,
          palace, ruler, invasion, revolt, rebellion, memorial
      - id: evidence
        name: timelines and historical evidence
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Historical enquiry involves asking who made a source, when and why, and what it can reliably show.
          - Timelines put periods and events in order, showing how long they lasted and which ones overlapped.
          - Artefacts and documents are evidence from which different accounts of the past can be built and tested.
        terms: >-
          primary source, secondary source, artefact, archaeology, archaeologist, archaeological dig, time team, young archaeologists,
          mudlarking, metal detecting, provenance, chronology, book of centuries, bc and ad, bce, source analysis, how useful is source,
          digging for britain, change and continuity, excavation, clay pipe, historical interpretation, timeline cards, history timeline,
          eyewitness account, historical source, historiography, potsherd, test pit, stratigraphy, finds liaison, national archives,
          handling box, anachronism, cause and consequence, historical significance, relic, dug up, unearthed, burial site, manuscripts,
          chronicle, sources tell, inscription
        weak: >-
          timeline, source, evidence, chronological, archive, era, decade, dig
        pairs:
          prompt: "Match each word to its meaning."
          items: [["decade", "ten years"], ["century", "a hundred years"], ["millennium", "a thousand years"], ["artefact", "an object made by people"]]
      - id: living-memory
        name: family history and living memory
        stages: [eyfs, ks1, ks2]
        involves:
          - Changes within living memory are traced through the recollections, photographs and belongings of older people.
          - Comparing everyday life then and now shows what has changed between generations and what has stayed the same.
          - Family history uses memories and records to place relatives in time and picture how they lived.
        terms: >-
          family tree, family history, ancestor, ancestry, genealogy, great grandad, great grandma, when grandma was little, when grandad
          was a boy, old photos, old toys, toys from the past, then and now, living memory, oral history, rotary phone, cassette,
          typewriter, shillings, mangle, washboard, museum of childhood, back in time for, 1950s, 1960s, 1970s, 1980s, old fashioned, great
          grandparents, when nana was little, when i was little, black and white photos, old money, sixpence, tin bath, outside toilet,
          gramophone, floppy disk, seaside in the past, when she was little, when he was a boy, when she was a girl, her childhood, his
          childhood, growing up in the, before the internet, in her day, in his day, the fifties, the sixties, the seventies, old days,
          walkman, vhs
        weak: >-
          grandad, childhood, generation, memories, time capsule, vinyl
        order:
          prompt: "Put these in order, oldest invention first."
          items: ["gramophone", "cassette player", "CD player", "smartphone"]
      - id: local-history
        name: local history
        stages: [ks1, ks2, ks3]
        involves:
          - Local history looks at how a nearby place has changed and what traces of its past remain.
          - Buildings, street names, old maps and records all give evidence of the people who once lived locally.
          - Studying one locality shows how events in the wider country affected ordinary streets, homes and workplaces.
        terms: >-
          local history, blue plaque, heritage trail, heritage open day, record office, parish records, old census, gravestone, headstone,
          old maps, town museum, listed building, almshouse, manor house, st fagans, weald and downland, tithe map, history of our town, how
          our street used to look, local museum, local archives, local historian, history society, old photographs of the town, street name
          origins, house history, guildhall, market cross, old railway line, window tax, history walk, town trail, village history, date
          stone, folk museum
        weak: >-
          census, graveyard, used to be, monument, plaque, statue
      - id: significant-people
        name: significant people in the past
        stages: [ks1, ks2]
        involves:
          - Studying a significant person involves what they did, the times they lived in and why they are remembered.
          - Lives from the past can be compared to show how individuals brought about change in different periods.
          - Accounts of well-known people draw on letters, pictures and objects that survive from their own time.
        terms: >-
          florence nightingale, mary seacole, crimean war, lady with the lamp, grace darling, edith cavell, helen keller, louis braille,
          elizabeth fry, captain cook, christopher columbus, ibn battuta, marco polo, magellan, shackleton, captain scott, amundsen, matthew
          henson, william caxton, joan of arc, blackbeard, fantastically great women, learie constantine, scutari, anne bonny, grace
          o'malley, vasco da gama, zheng he, sacagawea, pocahontas, edmund hillary, tenzing, endurance expedition, betsi cadwaladr,
          historical figure, famous victorians, pioneers
        weak: >-
          little people big dreams, explorer, pirate, famous people, biography
        pairs:
          prompt: "Match each person to what they are known for."
          items:
            [
              ["Florence Nightingale", "improving nursing"],
              ["Grace Darling", "a sea rescue"],
              ["Louis Braille", "a raised alphabet"],
              ["William Caxton", "printing books in England"]
            ]
      - id: transport-and-invention
        name: transport and inventions in the past
        stages: [ks1, ks2, ks3]
        involves:
          - The history of transport and invention follows how new machines changed travel, work and communication.
          - Famous journeys and first attempts are studied for what happened and the difference they made afterwards.
          - Comparing earlier technology with today's shows the problems people faced and how solutions developed over time.
        terms: >-
          titanic, wright brothers, first flight, amelia earhart, amy johnson, moon landing, neil armstrong, apollo 11, yuri gagarin,
          stephenson's rocket, steam railway, steam train, railway museum, transport museum, penny farthing, alexander graham bell, printing
          press, gutenberg, concorde, cutty sark, horse and cart, montgolfier, logie baird, carpathia, first aeroplane, first car, model t,
          history of flight, history of transport, flying scotsman, stagecoach, tramway museum, telegram, telegraph, marconi, hindenburg
        weak: >-
          invention, inventor, edison, voyage, shipwreck
        order:
          prompt: "Put these in order, earliest first."
          items: ["sailing ship", "steam train", "aeroplane", "Moon landing"]
      - id: great-fire
        name: the Great Fire and the Great Plague
        stages: [ks1, ks3]
        involves:
          - Plague in 1665 and fire in 1666 both spread quickly through London's crowded streets and houses.
          - Eyewitness accounts such as Samuel Pepys's diary describe how people faced disaster in the 1660s.
          - The disasters of the 1660s are studied for their causes, people's responses and the changes that followed.
        terms: >-
          great fire, fire of london, 1666, 1665, pudding lane, samuel pepys, pepys, thomas farriner, christopher wren, great plague, plague
          doctor, eyam, fire hooks, leather buckets, vlad and the great fire, buried his cheese, bills of mortality, great fire of london,
          gfol, bakery fire, thomas farynor, lord mayor bludworth, bucket chain, fire squirt, firebreak, rebuilding london, old st paul's,
          john evelyn, plague village, plague pit, plague mask, bring out your dead, cross on the door, toby and the great fire, magic
          grandad
        weak: >-
          the monument, plague
        order:
          prompt: "Put the Great Fire in order."
          items: ["fire starts in a bakery", "wind spreads the flames", "the fire is put out", "London is rebuilt"]
  - name: Britain before 1066
    topics:
      - id: stone-age
        name: the Stone Age to the Iron Age
        stages: [ks2]
        involves:
          - Prehistoric Britain changed from hunting and gathering to farming, and from stone tools to bronze and iron.
          - With no written records, prehistory is pieced together from tools, burials, monuments and the remains of homes.
          - Studying early peoples involves how they found food, built shelters and made use of new materials.
        terms: >-
          stone age, bronze age, iron age, neolithic, mesolithic, palaeolithic, hunter gatherer, stonehenge, skara brae, avebury, stone
          circle, long barrow, hillfort, hill fort, roundhouse, flint knapping, hand axe, arrowhead, caveman, cavemen, neanderthal, celts,
          druid, butser, cheddar man, amesbury archer, creswell crags, otzi, crannog, prehistory, early humans, quern, sarsen, henge, barrow
          mound, beaker people, maiden castle, grimes graves, flag fen, must farm, broch, lascaux, woad, torc, standing stones, spear
        weak: >-
          flint, cave painting, mammoth, prehistoric, celtic, tribe
        order:
          prompt: "Put these in order, earliest first."
          items: ["Old Stone Age", "New Stone Age", "Bronze Age", "Iron Age"]
      - id: romans
        name: the Romans
        stages: [ks2, ks3]
        involves:
          - Roman history covers the growth of an empire, its army and daily life in its towns.
          - The Romans brought roads, forts and towns to Britain, where their rule met both resistance and cooperation.
          - Remains such as villas, baths and coins give evidence of how people lived under Roman rule.
        terms: >-
          romans, roman empire, roman britain, ancient rome, roman army, roman villa, roman baths, roman fort, hadrian's wall, vindolanda,
          housesteads, boudicca, boudica, iceni, julius caesar, claudius, nero, augustus, centurion, legionary, gladiator, colosseum,
          amphitheatre, aqueduct, hypocaust, strigil, toga, testudo, pompeii, romulus, fishbourne, caerleon, verulamium, londinium,
          hannibal, mary beard, rotten romans, caligula, spartacus, caractacus, herculaneum, chedworth, watling street, roman road, roman
          soldier, roman republic, senate of rome
        weak: >-
          roman, emperor, legion, chariot, mosaic, rome
        order:
          prompt: "Put these in order, earliest first."
          items: ["Julius Caesar lands in Britain", "Claudius invades", "Boudica rebels", "Hadrian's Wall is built", "Roman rule ends"]
      - id: anglo-saxons
        name: the Anglo-Saxons
        stages: [ks2]
        involves:
          - The Anglo-Saxons settled in Britain after Roman rule and formed kingdoms that later became England.
          - Burials, treasure and place names give evidence of Anglo-Saxon village life, craftsmanship and belief.
          - Studying early medieval Britain covers migration, rival kingdoms, law and the spread of Christianity among them.
        terms: >-
          anglo saxon, anglo-saxon, saxon, sutton hoo, staffordshire hoard, alfred the great, king alfred, athelstan, aethelflaed, wessex,
          mercia, northumbria, offa, bede, jutes, picts, west stow, wergild, witan, thane, mead hall, edward the confessor, dark ages, burh,
          ship burial, angles and saxons, heptarchy, raedwald, hengist, king offa, offa's dyke, lady of the mercians, anglo saxon chronicle,
          alfred jewel, jarrow hall, ceorl, moot, hue and cry, smashing saxons, sutton hoo helmet
        weak: >-
          wattle and daub, hoard, beowulf, runes
        pairs:
          prompt: "Match each name to its description."
          items:
            [
              ["Sutton Hoo", "a ship burial"],
              ["Alfred", "a king of Wessex"],
              ["Bede", "a monk who wrote history"],
              ["wergild", "a payment for a life"]
            ]
      - id: vikings
        name: the Vikings
        stages: [ks2]
        involves:
          - The Vikings travelled from Scandinavia as raiders, traders and settlers, and ruled parts of Britain.
          - Viking life is known from ships, sagas and finds from towns such as York and Dublin.
          - Studying the Viking age covers seafaring, home life, beliefs and the struggle for control of England.
        terms: >-
          viking, jorvik, longship, longboat, longhouse, danelaw, danegeld, norse, norsemen, lindisfarne raid, futhark, leif erikson, erik
          the red, cnut, canute, guthrum, berserker, valhalla, odin, hnefatafl, eric bloodaxe, shield wall, up helly aa, vicious vikings,
          viking raid, viking runes, norse gods, norse mythology, asgard, yggdrasil, ragnar, great heathen army, vinland, jarl, thrall,
          coppergate, sweyn forkbeard, drinking horn
        weak: >-
          runes, thor, loki, raid, saga, lindisfarne
        pairs:
          prompt: "Match each Viking word to its meaning."
          items: [["longship", "a fast boat"], ["runes", "letters"], ["Jorvik", "York"], ["saga", "a long story"]]
  - name: The ancient and wider world
    topics:
      - id: egypt
        name: ancient Egypt
        stages: [ks2]
        involves:
          - Ancient Egyptian civilisation depended on the Nile and was ruled by pharaohs for about three thousand years.
          - Tombs, writing and preserved objects show how the ancient Egyptians lived and what they believed about death.
          - Studying ancient Egypt takes in its rulers, monuments, hieroglyphic writing and the work of ordinary people.
        terms: >-
          ancient egypt, egyptian, pharaoh, tutankhamun, king tut, howard carter, mummify, mummified, mummification, mummies, sarcophagus,
          canopic jar, hieroglyph, hieroglyphics, cartouche, papyrus, rosetta stone, sphinx, giza, valley of the kings, cleopatra,
          hatshepsut, ramesses, nefertiti, anubis, osiris, horus, scarab, shaduf, natron, shabti, egyptology, awful egyptians, akhenaten,
          khufu, book of the dead, weighing of the heart, senet, death mask, amulet, obelisk, nile flood, organs in jars, wrapped in
          bandages, pulled out through the nose, egyptologist
        weak: >-
          pyramid, tomb, egypt, nile, embalm
        pairs:
          prompt: "Match each word to its meaning."
          items: [["pharaoh", "a ruler"], ["papyrus", "a writing material"], ["sarcophagus", "a stone coffin"], ["hieroglyphs", "picture signs"]]
      - id: greece
        name: ancient Greece
        stages: [ks2]
        involves:
          - Ancient Greece was made up of city-states, such as Athens and Sparta, with different ways of life.
          - Greek ideas about government, sport, theatre and learning have had a lasting influence on later societies.
          - Pottery, buildings and myths give evidence of what the ancient Greeks valued and how they lived.
        terms: >-
          ancient greece, ancient greek, greeks, sparta, spartan, athenian, parthenon, acropolis, hoplite, trireme, phalanx, trojan horse,
          trojan war, battle of marathon, thermopylae, alexander the great, minoan, knossos, mycenae, ancient olympics, city state,
          pericles, agora, zeus, athena, poseidon, greek gods, oracle of delphi, groovy greeks, greek vase, amphora, chiton, helot,
          leonidas, salamis, ostracism, elgin marbles, herodotus, peloponnesian
        weak: >-
          athens, greek myth, minotaur, troy, socrates, olympus
        pairs:
          prompt: "Match each Greek god to their role."
          items: [["Zeus", "king of the gods"], ["Poseidon", "god of the sea"], ["Athena", "goddess of wisdom"], ["Hermes", "messenger"]]
      - id: early-civilisations
        name: the earliest civilisations
        stages: [ks2]
        involves:
          - The earliest civilisations grew up beside great rivers, where farming could support the first cities.
          - Early societies in Mesopotamia, the Indus Valley and China developed writing, trade and skilled crafts.
          - Comparing ancient civilisations involves where and when they arose and what their surviving objects reveal.
        terms: >-
          mesopotamia, sumer, sumerian, cuneiform, ziggurat, babylon, hammurabi, assyrian, gilgamesh, fertile crescent, indus valley,
          mohenjo daro, harappa, shang dynasty, oracle bones, fu hao, ancient china, terracotta army, terracotta warriors, qin, han dynasty,
          phoenician, persian empire, clay tablet, royal game of ur, akkadian, sargon, nebuchadnezzar, nineveh, ashurbanipal, hanging
          gardens, seven wonders, hittite, cyrus the great, first emperor of china, cylinder seal, first cities, ancient civilisation
        weak: >-
          civilisation, dynasty, great wall
        pairs:
          prompt: "Match each civilisation to its feature."
          items: [["Sumer", "cuneiform"], ["Shang China", "oracle bones"], ["Egypt", "pyramids at Giza"], ["Indus Valley", "Mohenjo-daro"]]
      - id: americas
        name: the Maya, Aztecs and Incas
        stages: [ks2, ks3]
        involves:
          - The Maya, Aztecs and Incas built cities and ruled large populations long before Europeans reached the Americas.
          - Studying early American societies covers their farming, calendars, beliefs and ways of keeping their records.
          - Temples, carvings and everyday objects give evidence of life in the civilisations of Central and South America.
        terms: >-
          mayan, the maya, ancient maya, maya civilisation, aztec, inca, chichen itza, tikal, tenochtitlan, machu picchu, montezuma,
          moctezuma, cortes, conquistador, pok a tok, quipu, chinampa, quetzalcoatl, mesoamerica, olmec, pakal, stelae, angry aztecs,
          incredible incas, maya glyphs, maya calendar, maya gods, palenque, copan, teotihuacan, atahualpa, pizarro, cusco, nazca, popol
          vuh, jaguar warrior
        weak: >-
          glyph, codex, cacao, sacrifice
        pairs:
          prompt: "Match each name to its description."
          items:
            [
              ["Tenochtitlan", "the Aztec capital"],
              ["Machu Picchu", "an Inca mountain site"],
              ["Tikal", "a Maya city"],
              ["quipu", "knotted cords for records"]
            ]
      - id: world-empires
        name: empires of Africa and Asia
        stages: [ks2, ks3]
        involves:
          - Powerful states in Africa and Asia were centres of trade, learning and craftsmanship over many centuries.
          - Studying a society beyond Europe involves its rulers, cities and beliefs, and comparisons with Britain at the time.
          - Trade routes carried goods and ideas between empires, leaving evidence in objects, buildings and travellers' accounts.
        terms: >-
          kingdom of benin, benin bronzes, oba, mansa musa, mali empire, timbuktu, songhai, great zimbabwe, aksum, house of wisdom, islamic
          golden age, early islamic civilisation, abbasid, caliph, silk road, genghis khan, mongol, mughal, akbar, ottoman, samurai, shogun,
          ming dynasty, qing, byzantine, constantinople, edo people, ancient benin, ashanti, kingdom of kush, nubia, shah jahan, babur,
          aurangzeb, suleiman, kublai khan, al andalus, feudal japan
        weak: >-
          baghdad, benin, empire, sultan
        pairs:
          prompt: "Match each ruler to their empire."
          items: [["Mansa Musa", "Mali"], ["Akbar", "Mughal"], ["Genghis Khan", "Mongol"], ["Suleiman the Magnificent", "Ottoman"]]
  - name: Medieval and early modern Britain
    topics:
      - id: normans
        name: the Norman Conquest
        stages: [ks3, ks4]
        involves:
          - The Norman Conquest began with rival claims to the English throne and the battles of 1066.
          - William I secured his rule through castles, grants of land and the survey recorded in Domesday Book.
          - Sources such as the Bayeux Tapestry give one side's account of how the Normans took England.
        terms: >-
          1066, battle of hastings, normans, norman conquest, william the conqueror, harold godwinson, king harold, hardrada, bayeux
          tapestry, domesday, doomsday book, harrying of the north, feudal system, feudalism, hereward, battle abbey, senlac, william of
          normandy, bishop odo, fyrd, housecarl, edgar atheling, tostig, fulford, pevensey landing, lanfranc, william rufus, domesday book,
          forest laws, murdrum, arrow in the eye, stormin normans, norman england, norman invasion, claimants to the throne, witenagemot
        weak: >-
          norman, hastings, stamford bridge, conquest
        order:
          prompt: "Put these in order, earliest first."
          items: ["Edward the Confessor dies", "Battle of Stamford Bridge", "Battle of Hastings", "Domesday survey"]
      - id: castles
        name: castles and knights
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Castles were both homes and strongholds, designed to withstand attack and to display their owners' power.
          - Studying castles involves naming their parts and finding out about the people who lived and worked there.
          - Castle building changed over the centuries, from earth and timber to stone, as weapons and needs altered.
        terms: >-
          castle, motte and bailey, portcullis, drawbridge, moat, battlements, arrow slit, murder hole, garderobe, gatehouse, siege,
          trebuchet, joust, jousting, chainmail, chain mail, suit of armour, heraldry, chivalry, squire, tower of london, royal armouries,
          kenilworth, bodiam, caernarfon, ramparts, concentric castle, curtain wall, barbican, crenellation, battering ram, siege tower,
          great hall, beefeater, gauntlet, oubliette, warwick castle, sword, keep and bailey, crossbow, lance, jester, fortress
        weak: >-
          knight, armour, keep, dungeon, turret, coat of arms, catapult, banquet, shield, fort, lord
        pairs:
          prompt: "Match each part of a castle to its description."
          items:
            [
              ["moat", "a ditch around the walls"],
              ["keep", "the main tower"],
              ["portcullis", "a gate that drops down"],
              ["drawbridge", "a crossing that lifts"]
            ]
      - id: middle-ages
        name: the Middle Ages
        stages: [ks3, ks4]
        involves:
          - Medieval society was shaped by the land, the Church and struggles for power between kings and subjects.
          - Studying the Middle Ages covers village and town life alongside war, plague and challenges to royal rule.
          - Chronicles, charters and buildings give evidence of how people lived between the Norman Conquest and the Tudors.
        terms: >-
          medieval, middle ages, black death, bubonic, peasants revolt, wat tyler, magna carta, king john, runnymede, thomas becket,
          crusade, saladin, lionheart, hundred years war, agincourt, wars of the roses, richard iii, princes in the tower, plantagenet,
          eleanor of aquitaine, empress matilda, serf, villein, robert the bruce, william wallace, bannockburn, glyndwr, de montfort, trial
          by ordeal, henry ii, henry v, edward i, three field system, tithe barn, knights templar, yorkist, lancastrian, crecy, measly
          middle ages, pilgrims in medieval, manor, feudal, monks copied, pottage
        weak: >-
          peasant, baron, abbey, monastery, longbow, guild, plague, monk, priory
        order:
          prompt: "Put these in order, earliest first."
          items: ["murder of Thomas Becket", "Magna Carta", "Black Death", "Peasants' Revolt", "Battle of Bosworth"]
      - id: tudors
        name: the Tudors
        stages: [ks2, ks3, ks4]
        involves:
          - The Tudors ruled from 1485 to 1603, a time of religious upheaval and growing overseas trade.
          - Studying Tudor England involves its monarchs, the break with Rome and the lives of rich and poor.
          - Portraits, houses and shipwrecks show how Tudor rulers presented themselves and how their subjects lived.
        terms: >-
          tudor, henry viii, henry the eighth, henry 8th, henry vii, six wives, anne boleyn, catherine of aragon, jane seymour, anne of
          cleves, elizabeth i, elizabethan, bloody mary, mary queen of scots, lady jane grey, armada, francis drake, walter raleigh, mary
          rose, hampton court, hever, kentwell, bosworth, reformation, dissolution of the monasteries, wolsey, thomas cromwell, break with
          rome, golden hinde, divorced beheaded, catherine howard, catherine parr, edward vi, thomas more, pilgrimage of grace, field of the
          cloth of gold, babington plot, walsingham's spies, john blanke, terrible tudors, elizabethan settlement, wives, henry's wives,
          codpiece, pomander, execution
        weak: >-
          beheaded, ruff, renaissance, heir, monarch, henry
        order:
          prompt: "Put these monarchs in order."
          items: ["Henry VII", "Henry VIII", "Edward VI", "Mary I", "Elizabeth I"]
      - id: stuarts
        name: the Stuarts and the Civil War
        stages: [ks1, ks3]
        involves:
          - The Stuart age saw plots, civil war and lasting changes in the power of Crown and Parliament.
          - Disputes over religion and royal authority lay behind both the Gunpowder Plot and the Civil Wars.
          - Studying seventeenth-century Britain involves why people took sides and how their conflicts are remembered today.
        terms: >-
          stuarts, gunpowder plot, guy fawkes, catesby, 1605, james i, charles i, charles ii, english civil war, roundhead, cavalier, oliver
          cromwell, new model army, naseby, edgehill, sealed knot, puritan, glorious revolution, divine right, witch trials, pendle witches,
          witchfinder, mayflower, interregnum, levellers, pikemen, slimy stuarts, royalist, parliamentarian, ship money, marston moor,
          prince rupert, lord protector, regicide, william and mary, william of orange, pilgrim fathers, monteagle
        weak: >-
          civil war, restoration, bonfire night, treason, musket, cromwell
        order:
          prompt: "Put these in order, earliest first."
          items: ["Gunpowder Plot", "Civil War begins", "Charles I is executed", "Charles II is restored"]
  - name: The modern world
    topics:
      - id: revolutions
        name: the Georgians and the age of revolutions
        stages: [ks3, ks4]
        involves:
          - The eighteenth century brought new ideas about liberty, along with rebellion and revolution in several countries.
          - Studying this age involves the causes of uprisings, the wars that followed and changes in everyday life.
          - Georgian Britain was shaped by trade, war with France and arguments over who should hold power.
        terms: >-
          georgian, regency, george iii, jacobite, bonnie prince charlie, culloden, highland clearances, french revolution, bastille,
          guillotine, marie antoinette, robespierre, napoleon, battle of waterloo, battle of trafalgar, admiral nelson, hms victory, boston
          tea party, war of independence, american revolution, george washington, highwayman, dick turpin, act of union, gorgeous georgians,
          declaration of independence, reign of terror, louis xvi, sans culottes, tennis court oath, duke of wellington, napoleonic,
          redcoat, benjamin franklin, thomas jefferson, south sea bubble
        weak: >-
          revolution, enlightenment, smuggler, waterloo
        order:
          prompt: "Put these in order, earliest first."
          items: ["Battle of Culloden", "American Declaration of Independence", "storming of the Bastille", "Battle of Waterloo"]
      - id: industrial-revolution
        name: the Industrial Revolution
        stages: [ks2, ks3, ks4]
        involves:
          - The Industrial Revolution moved work into factories and mines and drew people into fast-growing towns.
          - Steam power, canals and railways changed how goods were made and carried across the country.
          - Studying industrial Britain weighs new inventions and wealth against the conditions in which people worked.
        terms: >-
          industrial revolution, cotton mill, mill workers, spinning jenny, arkwright, james watt, brunel, ironbridge, blists hill, quarry
          bank, black country museum, black country living museum, beamish, big pit, coal mine, pit pony, child labour, factory act,
          luddite, navvies, new lanark, saltaire, back to backs, ss great britain, peterloo, chartist, tolpuddle, cottage industry,
          industrialisation, spinning mule, flying shuttle, water frame, newcomen, cromford, apprentice house, mining museum, enclosure
          acts, turnpike, wedgwood
        weak: >-
          mill, factory, steam engine, canal, miner, loom
        pairs:
          prompt: "Match each person to their work."
          items:
            [
              ["James Watt", "improved the steam engine"],
              ["Richard Arkwright", "the water frame"],
              ["Brunel", "the Great Western Railway"],
              ["James Hargreaves", "the spinning jenny"]
            ]
      - id: victorians
        name: the Victorians
        stages: [ks1, ks2, ks3]
        involves:
          - Victorian Britain saw great changes in homes, schools and work between the years 1837 and 1901.
          - Studying the Victorians involves comparing the lives of rich and poor, including those of children.
          - Photographs, buildings and household objects give plentiful evidence of everyday life during Queen Victoria's reign.
        terms: >-
          victorian, queen victoria, prince albert, workhouse, chimney sweep, ragged school, dunce cap, barnardo, lord shaftesbury, great
          exhibition, crystal palace 1851, osborne house, scullery maid, dolly tub, penny black, bathing machine, poor law, edwardian, below
          stairs, jack the ripper, potato famine, great stink, vile victorians, victorian school, victorian christmas, street urchin, oakum,
          gruel, posser, carbolic, zoetrope, magic lantern, bazalgette, mudlark children, disraeli, gladstone, slate and chalk, the cane,
          housemaid, corset, top hat, gaslight
        weak: >-
          servant, slate, cane, orphan, butler
        pairs:
          prompt: "Match each Victorian object to its use."
          items:
            [
              ["mangle", "squeezing water from washing"],
              ["slate", "writing in lessons"],
              ["flat iron", "pressing clothes"],
              ["penny-farthing", "riding"]
            ]
      - id: empire
        name: the British Empire and the slave trade
        stages: [ks3, ks4]
        involves:
          - The history of empire covers how overseas territories were taken and ruled, and how people resisted.
          - Transatlantic slavery is studied through the lives of enslaved people, the profits made and the struggle for abolition.
          - Accounts of colonial rule differ, so it matters whose voices appear in the sources that survive.
        terms: >-
          british empire, slave trade, slavery, enslaved, triangular trade, middle passage, abolition, abolitionist, wilberforce, equiano,
          mary prince, harriet tubman, underground railroad, east india company, british raj, partition of india, amritsar massacre,
          colonialism, colonisation, decolonisation, scramble for africa, boer war, colston, olusoga, salt march, toussaint, transatlantic
          slave, slave ship, thomas clarkson, frederick douglass, indian mutiny, sepoy, mau mau, opium war, cecil rhodes, imperialism,
          american civil war, emancipation
        weak: >-
          empire, colony, plantation, gandhi, independence
        order:
          prompt: "Put these in order, earliest first."
          items: ["East India Company is founded", "Britain bans the slave trade", "Victoria becomes Empress of India", "India gains independence"]
      - id: rights
        name: campaigns for rights in the past
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Past campaigns for equal rights are studied through their aims, their methods and the opposition they met.
          - Changes in who could vote, work or travel freely often followed many years of organised protest.
          - Speeches, photographs and personal accounts show how individuals and movements challenged the unequal laws of their time.
        terms: >-
          suffragette, suffragist, pankhurst, emily davison, millicent fawcett, votes for women, cat and mouse act, civil rights movement,
          rosa parks, martin luther king, malcolm x, ruby bridges, bus boycott, segregation, jim crow, little rock, apartheid, nelson
          mandela, black history, sophia duleep singh, match girls, freedom riders, deeds not words, emmeline, wspu, women's suffrage, force
          feeding, i have a dream, selma, emmett till, claudette colvin, brown v board, black panthers, march on washington, paul
          stephenson, sojourner truth
        weak: >-
          suffrage, protest, boycott, hunger strike
        pairs:
          prompt: "Match each person to their campaign."
          items:
            [
              ["Emmeline Pankhurst", "votes for women"],
              ["Rosa Parks", "the Montgomery bus boycott"],
              ["Nelson Mandela", "ending apartheid"],
              ["Paul Stephenson", "the Bristol bus boycott"]
            ]
      - id: first-world-war
        name: the First World War
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - The First World War lasted from 1914 to 1918 and drew in people from across the world.
          - Studying the Great War covers its causes, life at the front and its effects at home.
          - Letters, memorials and photographs record the experience of the war and how it has been remembered.
        terms: >-
          first world war, world war one, world war 1, world war i, ww1, wwi, great war, trenches, trench foot, somme, ypres, passchendaele,
          gallipoli, western front, no man's land, armistice, franz ferdinand, schlieffen, christmas truce, walter tull, kitchener, haig,
          pals battalion, zeppelin, 1914, 1918, war memorial, triple entente, shell shock, menin gate, flanders, verdun, jutland, mustard
          gas, duckboard, over the top, munitionette, unknown warrior, war graves, lusitania, conscientious objector, 1915, 1916, 1917,
          tommies, artillery, remembrance day, poppies and
        weak: >-
          trench, remembrance, poppy, soldier, cenotaph, conscription
        order:
          prompt: "Put these in order, earliest first."
          items: ["Franz Ferdinand is shot", "Christmas truce", "Battle of the Somme", "Armistice"]
      - id: dictators
        name: democracy and dictatorship between the wars
        stages: [ks3, ks4]
        involves:
          - Between the world wars, economic crisis and political unrest helped dictators to take power in several countries.
          - Studying the 1920s and 1930s involves the peace settlement, boom and depression, and the failure to prevent war.
          - Dictatorships of this period kept control through propaganda, censorship and terror, which sources reveal in different ways.
        terms: >-
          weimar, treaty of versailles, hyperinflation, stresemann, munich putsch, reichstag, enabling act, hitler, nazi, hitler youth,
          gestapo, goebbels, night of the long knives, mussolini, fascism, stalin, lenin, bolshevik, russian revolution, tsar, rasputin,
          league of nations, appeasement, wall street crash, great depression, new deal, prohibition, jarrow, third reich, nazi germany,
          spartacist, kapp putsch, dawes plan, anschluss, sudetenland, munich agreement, chamberlain, romanov, trotsky, gulag, five year
          plan, roaring twenties
        weak: >-
          dictator, propaganda, 1920s, 1930s
        order:
          prompt: "Put these in order, earliest first."
          items: ["Treaty of Versailles", "Munich Putsch", "Wall Street Crash", "Hitler becomes chancellor"]
      - id: second-world-war
        name: the Second World War
        stages: [ks2, ks3, ks4]
        involves:
          - The Second World War, from 1939 to 1945, affected civilians as well as those who fought.
          - Wartime Britain is studied through air raids, evacuation and rationing, alongside the turning points of the fighting.
          - Memories, posters and surviving objects show how the war changed daily life at home and abroad.
        terms: >-
          second world war, world war two, world war 2, world war ii, ww2, wwii, blitz, evacuee, rationing, ration book, air raid, anderson
          shelter, gas mask, dig for victory, home front, land girls, home guard, spitfire, battle of britain, dunkirk, d-day, d day, ve
          day, churchill, bletchley, pearl harbor, hiroshima, luftwaffe, imperial war museum, duxford, eden camp, doodlebug, wartime, 1940s,
          el alamein, stalingrad, dambusters, lancaster bomber, make do and mend, arp warden, war rooms, operation overlord, morrison
          shelter, woolton pie, evacuated, bomb shelter, bombers, air raid siren, in the war, during the war, 1939, 1941, 1944, 1945,
          allies, normandy, raf, barrage balloon, billet
        weak: >-
          war, evacuation, blackout, enigma, bomb, ration, medals, veteran
        order:
          prompt: "Put these in order, earliest first."
          items: ["Germany invades Poland", "Dunkirk evacuation", "the Blitz", "D-Day", "VE Day"]
      - id: holocaust
        name: the Holocaust
        stages: [ks3, ks4]
        involves:
          - The Holocaust was the murder of six million Jewish people by the Nazis and their collaborators.
          - Studying the Holocaust involves how persecution grew step by step and how people resisted, hid or escaped.
          - Diaries and survivors' testimony preserve the experiences of individuals and communities who lived under Nazi persecution.
        terms: >-
          holocaust, shoah, anne frank, kindertransport, auschwitz, concentration camp, kristallnacht, warsaw ghetto, nuremberg laws,
          nicholas winton, schindler, bergen belsen, final solution, yellow star, secret annex, survivor testimony, holocaust memorial day,
          holocaust survivor, death camp, extermination camp, treblinka, dachau, theresienstadt, night of broken glass, einsatzgruppen,
          wannsee, yad vashem, beth shalom, stolpersteine, windermere children, janusz korczak, miep gies, righteous among the nations,
          nuremberg trials, eva schloss
        weak: >-
          ghetto, persecution, genocide, antisemitism
      - id: cold-war
        name: the Cold War
        stages: [ks3, ks4]
        involves:
          - The Cold War was a long rivalry between the United States, the Soviet Union and their allies.
          - Studying the Cold War covers competing beliefs, the nuclear arms race and crises around the world.
          - Events from the division of Europe to the Soviet collapse are examined for their causes and consequences.
        terms: >-
          cold war, berlin wall, berlin airlift, iron curtain, cuban missile crisis, soviet union, ussr, truman doctrine, marshall plan,
          warsaw pact, khrushchev, gorbachev, kennedy, jfk, vietnam war, korean war, arms race, space race, sputnik, detente, yalta,
          potsdam, nuclear bunker, mao, mccarthyism, prague spring, checkpoint charlie, stasi, east germany, berlin blockade, bay of pigs,
          brezhnev, glasnost, perestroika, domino theory, viet cong, hungarian uprising, protect and survive
        weak: >-
          communism, superpower, nato, bunker
        order:
          prompt: "Put these in order, earliest first."
          items: ["Berlin Airlift", "Berlin Wall is built", "Cuban Missile Crisis", "Berlin Wall falls"]
      - id: modern-britain
        name: Britain since 1945
        stages: [ks1, ks3, ks4]
        involves:
          - Britain since 1945 has been changed by migration, the welfare state and new patterns of work.
          - Recent history can be studied through film, newspapers and the accounts of people who were there.
          - Post-war events are examined for why they happened and how they still shape life in Britain.
        terms: >-
          windrush, post-war britain, postwar, welfare state, beveridge, nye bevan, attlee, founding of the nhs, 1953 coronation, elizabeth
          ii, swinging sixties, thatcher, miners strike, falklands, the troubles, suez crisis, festival of britain, aberfan, decimalisation,
          three day week, empire windrush, windrush generation, notting hill riots, ugandan asians, winter of discontent, orgreave, greenham
          common, bloody sunday, good friday agreement, harold wilson, prefab, national service, teddy boys, mods and rockers, beatlemania,
          1966 world cup, grunwick, poll tax riots
        weak: >-
          coronation, jubilee, kings and queens
        order:
          prompt: "Put these in order, earliest first."
          items: ["the NHS begins", "Elizabeth II is crowned", "decimal coins replace shillings", "the Channel Tunnel opens"]
      - id: through-time
        name: medicine, crime and society through time
        stages: [ks3, ks4]
        involves:
          - A thematic study follows one part of life, such as medicine or punishment, across many centuries.
          - Tracing a theme through time shows when change was rapid, when it stalled and which factors mattered.
          - Comparing periods reveals how beliefs, government and technology altered the way people dealt with lasting problems.
        terms: >-
          medicine through time, history of medicine, four humours, galen, hippocrates, vesalius, miasma, bloodletting, barber surgeon,
          edward jenner, john snow, broad street pump, joseph lister, old operating theatre, thackray, crime and punishment, bloody code,
          pillory, bow street runners, robert peel, gaol, whitechapel, american west, oregon trail, homesteaders, gold rush, plains indians,
          william harvey, ambroise pare, robert koch, trepanning, apothecary, public health act, health and the people, peelers,
          pentonville, newgate, ducking stool, little bighorn, wild west
        weak: >-
          cholera, smallpox, stocks, leeches, pasteur, transportation
        pairs:
          prompt: "Match each person to their work."
          items:
            [
              ["Edward Jenner", "smallpox vaccination"],
              ["John Snow", "tracing cholera to water"],
              ["Joseph Lister", "antiseptic surgery"],
              ["Alexander Fleming", "discovering penicillin"]
            ]
