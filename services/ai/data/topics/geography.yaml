# Model-written.
subject: geography
strands:
  - name: Locational knowledge
    topics:
      - id: general
        name: geography
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Geography is the study of places, the processes that shape them and the people who live there.
          - Geographical work asks where things are, why they are there and how they are changing.
          - Physical and human geography together explain how landscapes affect people and how people alter landscapes.
        terms: >-
          geography, geog, geographical, geographer, geoguessr, seterra, worldle, geography now, go jetters, oddizzi, royal geographical
          society, physical geography, human geography, human and physical features, race across the world, simon reeve, little passports,
          mystery postcard, time for geography, geo lesson, geography project, geography club, geography bee, geoguesser, geography
          workbook, internet geography, cool geography, pre-release booklet, map men, barnaby bear, lonely planet kids, horrible geography,
          travel documentary, michael palin, stack the countries, geographic
        weak: >-
          national geographic, landscape, case study, around the world, place
      - id: continents
        name: continents and oceans
        stages: [eyfs, ks1, ks2]
        involves:
          - The world's land is grouped into seven continents, which are surrounded by five named oceans.
          - Locating continents and oceans involves recognising their shapes and positions on a globe or world map.
          - Globes and atlases show how the world's land and seas lie in relation to one another.
        terms: >-
          continent, seven continents, five oceans, world map, atlas, pacific, atlantic, indian ocean, southern ocean, oceania, australasia,
          north america, south america, map of the world, inflatable globe, mariana trench, landmass, 7 continents, 5 oceans, continents
          song, continent box, continent puzzle, oceans of the world, arctic ocean, world jigsaw, world puzzle, puzzle map, blank world map,
          wall map, spin the globe, on the globe, in the atlas, land and water, eurasia, central america
        weak: >-
          globe, ocean, africa, asia, europe, world
        pairs:
          prompt: "Match each country to its continent."
          items: [["Kenya", "Africa"], ["Brazil", "South America"], ["Japan", "Asia"], ["France", "Europe"], ["Canada", "North America"]]
      - id: countries
        name: countries, capitals and flags
        stages: [ks1, ks2, ks3]
        involves:
          - Learning about countries involves finding them on a map and knowing their capitals, flags and neighbours.
          - Political maps show borders and major cities, and how countries fit together within each continent.
          - Knowing where countries lie gives a framework for understanding journeys, news and links between places.
        terms: >-
          capital city, capital cities, capitals, flags of the world, world flags, countries of the world, european countries, landlocked,
          us states, scratch map, flag quiz, bordering countries, map of europe, scandinavia, balkans, flight radar, flightradar,
          postcrossing, world landmarks, which country, capital of, flag book, flag game, flags and capitals, guess the flag, guess the
          country, fifty states, state capitals, african countries, asian countries, political map, neighbouring countries, pin on the map,
          found it on the map, flagle, globle, baltic states, france, spain, portugal, netherlands, belgium, switzerland, austria, poland,
          norway, sweden, denmark, finland, ukraine, hungary, croatia, romania, cuba, chile, colombia, ecuador, bolivia, venezuela, fiji,
          vietnam, malaysia, singapore, philippines, pakistan, sri lanka, afghanistan, iran, iraq, saudi arabia, dubai, south africa,
          uganda, rwanda, somalia, sudan, zambia, zimbabwe, botswana, namibia, madagascar, senegal, tokyo, beijing, canberra, ottawa,
          nairobi, brasilia
        weak: >-
          country, countries, flag, capital, border, landmark, passport, postcard, america, germany, greece, egypt, turkey, paris, sydney,
          new york
        pairs:
          prompt: "Match each country to its capital."
          items: [["France", "Paris"], ["Italy", "Rome"], ["Spain", "Madrid"], ["Japan", "Tokyo"], ["Egypt", "Cairo"]]
      - id: united-kingdom
        name: the United Kingdom
        stages: [ks1, ks2]
        involves:
          - The United Kingdom is made up of four countries, each with its own capital and landscapes.
          - UK geography involves locating cities, counties, hills and rivers, and naming the seas around the coast.
          - Comparing regions of the United Kingdom shows how land, settlement and work vary from place to place.
        terms: >-
          united kingdom, british isles, uk map, map of the uk, map of britain, counties, four nations, north sea, irish sea, english
          channel, lake district, peak district, yorkshire dales, pennines, dartmoor, cairngorms, hebrides, national park, giant's causeway,
          uk cities, land's end, john o'groats, london landmarks, great britain, countries of the uk, uk capitals, uk regions, english
          counties, county town, east anglia, the midlands, scottish highlands, brecon beacons, snowdonia, orkney, shetland, isle of wight,
          cotswolds, cornwall, devon, yorkshire, cumbria, norfolk, kent, northumberland, exmoor, new forest, south downs, fens, lochs
        weak: >-
          county, scotland, wales, england, northern ireland, cardiff, belfast, edinburgh, region, ireland, uk
        pairs:
          prompt: "Match each country to its capital."
          items: [["England", "London"], ["Scotland", "Edinburgh"], ["Wales", "Cardiff"], ["Northern Ireland", "Belfast"]]
      - id: latitude
        name: latitude, longitude and time zones
        stages: [ks2, ks3]
        involves:
          - Lines of latitude and longitude form a grid that fixes the position of any place on Earth.
          - The Equator, tropics and Prime Meridian divide the globe and help to explain climate and time.
          - A place's position on the globe affects its hours of daylight and its local time.
        terms: >-
          latitude, longitude, equator, tropic of cancer, tropic of capricorn, prime meridian, greenwich meridian, time zone, date line,
          northern hemisphere, southern hemisphere, arctic circle, gmt, time difference, jet lag, map projection, mercator, lat and long,
          lines of latitude, antarctic circle, meridian line, international date line, greenwich mean time, utc, world clock, midnight sun,
          polar night, degrees north, degrees south, equatorial, eastern hemisphere, western hemisphere, peters projection, time around the
          world, other side of the world
        weak: >-
          hemisphere, greenwich, tropics, hours ahead
        order:
          prompt: "Put these in order from north to south."
          items: ["Arctic Circle", "Tropic of Cancer", "Equator", "Tropic of Capricorn", "Antarctic Circle"]
  - name: Place knowledge
    topics:
      - id: other-places
        name: life in other places
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Studying another place involves its landscape, climate and daily life, and how these compare with home.
          - Comparing places brings out similarities and differences in homes, food, work and ways of getting about.
          - A place study links where somewhere is with what it is like to live there.
        terms: >-
          country study, country project, contrasting locality, children around the world, homes around the world, this is how we do it,
          life in kenya, maasai, outback, kenya, brazil, peru, nigeria, ghana, nepal, new zealand, caribbean, jamaica, middle east,
          mediterranean, thailand, where in the world, country fact file, country of the month, country of the week, life in japan, life in
          india, life in china, schools around the world, journeys to school, compare with the uk, tanzania, ethiopia, morocco, bangladesh,
          indonesia, argentina, mongolia, siberia
        weak: >-
          india, china, japan, australia, canada, mexico, italy, russia, iceland, culture, abroad
        pairs:
          prompt: "Match each landmark to its country."
          items: [["Taj Mahal", "India"], ["Uluru", "Australia"], ["Mount Fuji", "Japan"], ["Machu Picchu", "Peru"]]
      - id: local-area
        name: the local area
        stages: [eyfs, ks1, ks2]
        involves:
          - Local geography involves noticing the natural and built features nearby and how they are arranged.
          - Getting to know an area means recognising its routes and landmarks and what different places are for.
          - Observing familiar surroundings shows how land and buildings are used and how a neighbourhood changes.
        terms: >-
          local area, where we live, our street, our village, our town, neighbourhood, local landmarks, types of houses, semi detached,
          terraced, bungalow, route to the park, journey stick, human features, physical features, town or countryside, local amenities, our
          neighbourhood, my local area, round the block, our estate, where i live, places in our town, buildings near us, detached house,
          block of flats, street furniture, local shops, village walk, town walk, model of our street, way to the shops, near and far, home
          town, locality
        weak: >-
          address, postcode, high street, village, route, street
        order:
          prompt: "Put these in order from smallest to largest."
          items: ["house", "street", "town", "country"]
  - name: Human and physical geography
    topics:
      - id: weather
        name: weather and climate
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Weather is described by temperature, wind, cloud and rainfall, while climate is the pattern over many years.
          - Recording the weather over time reveals daily and seasonal patterns that can be compared between places.
          - Forecasts rely on measurements of the air and on knowing how weather systems form and move.
        terms: >-
          weather, weather chart, weather diary, weather station, forecast, rain gauge, rainfall, anemometer, wind vane, windsock,
          barometer, beaufort, cumulus, cirrus, stratus, cumulonimbus, cloud types, met office, isobar, anticyclone, cold front, air mass,
          climate graph, microclimate, jet stream, relief rainfall, wind direction, weather report, weather symbols, weather map, weather
          log, rain radar, warm front, low pressure, high pressure, prevailing wind, humidity, hailstone, gulf stream, hadley cell,
          meteorology, rain fell, windiest, wind speed, hail, sleet, drizzle, temperature each day, cloud cover
        weak: >-
          cloud, rain, wind, climate, fog, snow, thunder, temperature, sunshine
        pairs:
          prompt: "Match each instrument to what it measures."
          items: [["thermometer", "temperature"], ["rain gauge", "rainfall"], ["anemometer", "wind speed"], ["barometer", "air pressure"]]
      - id: hazards
        name: storms and natural hazards
        stages: [ks3, ks4]
        involves:
          - Natural hazards such as storms, droughts and wildfires become disasters when they affect people and property.
          - Studying a hazard covers its causes, its effects and the ways in which communities prepare and respond.
          - The harm done by extreme weather depends on where it strikes and how well places are protected.
        terms: >-
          hurricane, typhoon, cyclone, tornado, tropical storm, storm surge, eye of the storm, haiyan, katrina, drought, wildfire, bushfire,
          heatwave, monsoon, natural hazard, natural disaster, extreme weather, el nino, saffir simpson, beast from the east, twister, storm
          chaser, named storm, forest fire, flash flood, landslide, avalanche, mudslide, dust storm, weather warning, weather hazard,
          primary effects, secondary effects, hazard risk, cyclone shelter, somerset levels, boscastle
        weak: >-
          storm, disaster, hazard, blizzard
        pairs:
          prompt: "Match each hazard to its description."
          items:
            [
              ["drought", "a long shortage of rain"],
              ["tornado", "a spinning column of air"],
              ["storm surge", "sea driven on to land"],
              ["blizzard", "snow with strong wind"]
            ]
      - id: rivers
        name: rivers
        stages: [ks2, ks3, ks4]
        involves:
          - Rivers shape the land as they wear away, carry and drop material between source and mouth.
          - Following a river's course shows how its channel and valley change and how people use it.
          - River study covers features such as tributaries and meanders, along with the causes and effects of flooding.
        terms: >-
          meander, oxbow, ox bow, tributary, confluence, estuary, floodplain, flood plain, levee, river source, source to mouth, river
          mouth, upper course, lower course, drainage basin, watershed, hydrograph, v shaped valley, plunge pool, interlocking spurs, flood
          defence, thames barrier, longest river, ganges, mississippi, severn, river bed, downstream, river course, middle course, river
          bank, river erosion, river features, river model, saltation, slip off slope, river cliff, lag time, catchment, high force,
          yangtze, danube, rapids, deposition, sediment, rhine, trent, stream to the sea
        weak: >-
          river, stream, waterfall, flood, delta, gorge, weir, dam, thames, nile, brook, canal
        pairs:
          prompt: "Match each river word to its meaning."
          items: [["source", "where it begins"], ["mouth", "where it ends"], ["meander", "a bend"], ["tributary", "a smaller river that joins"]]
      - id: water-cycle
        name: the water cycle and water supply
        stages: [ks2, ks3]
        involves:
          - The water cycle moves water between sea, air and land through evaporation, condensation and precipitation.
          - Fresh water collects in rivers, lakes and rocks, from where it is stored and supplied to people.
          - Tracing water's journey explains where rain comes from and why some places have more than others.
        terms: >-
          water cycle, hydrological cycle, precipitation, run off, runoff, groundwater, infiltration, aquifer, reservoir, water table, water
          treatment, sewage works, water supply, water scarcity, where rain comes from, irrigation, desalination, cloud in a jar, water
          cycle in a bag, rain cloud experiment, shaving foam cloud, journey of a raindrop, how rain forms, surface runoff, percolation,
          throughflow, interception, drinking water supply, water shortage, water stress, water transfer, borehole, water tower, pumping
          station, wateraid, hosepipe ban
        weak: >-
          evaporation, condensation, tap water, drain, lake
        order:
          prompt: "Put the water cycle in order, starting at the sea."
          items: ["water evaporates", "clouds form", "rain falls", "rivers flow to the sea"]
      - id: coasts
        name: coasts
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Coasts are shaped by waves and tides, which wear away some places and build up others.
          - Coastal study involves naming features such as cliffs, bays and beaches and explaining how they form.
          - People use and protect the shoreline in ways that can alter how it changes over time.
        terms: >-
          coastal erosion, coastline, longshore drift, groyne, sea wall, sea defence, headland, sea stack, arch and stack, wave cut
          platform, sand dune, salt marsh, tombolo, swash, backwash, hydraulic action, rock armour, gabion, managed retreat, holderness,
          durdle door, old harry, lulworth, spurn, shingle, peninsula, high tide, coastal landform, coastal management, beach nourishment,
          revetment, constructive wave, destructive wave, marram grass, happisburgh, mappleton, chesil, flamborough, low tide, tide table,
          coastal, erode, dunes, bay and headland, spit and bar, cove
        weak: >-
          coast, cliff, beach, tide, bay, harbour, erosion, spit, seaside, lighthouse, island, sea, pebbles
        order:
          prompt: "Put these in the order that waves form them."
          items: ["crack", "cave", "arch", "stack", "stump"]
      - id: mountains
        name: mountains and landscapes
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Mountains and valleys are formed by movements of the Earth and worn down by weather, water and ice.
          - Studying upland landscapes covers their features, where the main ranges lie and how people use them.
          - Height and rock type affect an area's shape, its soils and what can live or grow there.
        terms: >-
          mountain range, fold mountain, himalayas, everest, andes, alps, rockies, kilimanjaro, ben nevis, snowdon, scafell, yr wyddfa,
          altitude, plateau, limestone pavement, malham, stalactite, stalagmite, karst, weathering, freeze thaw, grand canyon, sherpa,
          moorland, peat bog, landform, scree, cheddar gorge, mountain formation, highest mountain, three peaks, matterhorn, mont blanc,
          pyrenees, tree line, snow line, clints and grykes, sinkhole, cavern, upland, lowland, hills and valleys, terrain
        weak: >-
          mountain, hill, valley, summit, peak, cave, ridge, moor
        pairs:
          prompt: "Match each mountain to where it is."
          items: [["Ben Nevis", "Scotland"], ["Yr Wyddfa", "Wales"], ["Scafell Pike", "England"], ["Kilimanjaro", "Tanzania"]]
      - id: cold-places
        name: polar regions and glaciers
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Cold environments include the polar regions and high mountains, where ice shapes both land and life.
          - Glaciers move slowly downhill, carving valleys and leaving behind the rock that they have carried.
          - Studying icy places covers where they are, why they are cold and how people live or work there.
        terms: >-
          arctic, antarctic, antarctica, north pole, south pole, polar regions, glacier, glaciation, glacial, iceberg, ice sheet, ice cap,
          tundra, permafrost, inuit, svalbard, greenland, corrie, arete, moraine, drumlin, u shaped valley, fjord, ribbon lake, crevasse,
          hot and cold places, arctic tundra, research station, british antarctic survey, antarctic treaty, ice shelf, sea ice, meltwater,
          hanging valley, pyramidal peak, erratic boulder, tarn, lapland, sami people, alaska
        weak: >-
          polar, igloo, ice age, frozen planet, penguin
        pairs:
          prompt: "Match each word to its meaning."
          items:
            [
              ["glacier", "a slow-moving mass of ice"],
              ["iceberg", "ice floating at sea"],
              ["permafrost", "ground that stays frozen"],
              ["moraine", "rock left by ice"]
            ]
      - id: tectonics
        name: volcanoes and earthquakes
        stages: [ks2, ks3, ks4]
        involves:
          - Volcanoes and earthquakes mostly occur where the plates that make up the Earth's surface meet.
          - Studying tectonics covers the layers of the Earth, how plates move and the effects on people nearby.
          - Eruptions and tremors are compared by their causes, their strength and how communities prepare for them.
        terms: >-
          volcano, volcanoes, volcanic, earthquake, tectonic, plate boundary, plate margin, magma, lava, eruption, ring of fire, richter,
          epicentre, seismograph, tsunami, subduction, pangaea, continental drift, fault line, san andreas, etna, vesuvius, krakatoa,
          pyroclastic, geyser, layers of the earth, dormant, aftershock, plate tectonics, shield volcano, composite volcano, supervolcano,
          mount st helens, eyjafjallajokull, seismic, tremor, constructive margin, destructive margin, caldera, ash cloud
        weak: >-
          erupt, crust, mantle, core, plate, crater
        order:
          prompt: "Put the Earth's layers in order from the outside in."
          items: ["crust", "mantle", "outer core", "inner core"]
      - id: biomes
        name: rainforests, deserts and other biomes
        stages: [ks2, ks3, ks4]
        involves:
          - Biomes are large regions, such as rainforest or desert, with their own climate, plants and animals.
          - The world's pattern of vegetation follows differences in temperature and rainfall from the Equator to the poles.
          - Studying a biome involves where it is found, how people use it and the pressures it faces.
        terms: >-
          biome, rainforest, rain forest, amazon rainforest, emergent layer, understorey, deforestation, palm oil, sahara, gobi, atacama,
          savannah, savanna, grassland, taiga, desertification, sahel, oasis, climate zone, vegetation belt, great barrier reef, mangrove,
          borneo, bedouin, slash and burn, yanomami, hot desert, thar desert, kalahari, congo basin, steppe, prairie, boreal forest,
          rainforest layers, forest floor layer, selective logging, great green wall, cattle ranching, arid, vegetation
        weak: >-
          desert, jungle, amazon, canopy, tropical, temperate, coral reef, forest
        order:
          prompt: "Put the rainforest layers in order from the ground up."
          items: ["forest floor", "understorey", "canopy", "emergent layer"]
      - id: climate-change
        name: climate change and the environment
        stages: [ks2, ks3, ks4]
        involves:
          - Climate change is studied through its evidence, its causes and its effects on different parts of the world.
          - Human activity alters air, land and water, and these changes can be measured and managed.
          - Sustainability involves meeting people's needs today without damaging the environments that later generations will depend on.
        terms: >-
          climate change, global warming, greenhouse effect, greenhouse gas, carbon footprint, sea level rise, rising sea levels, carbon
          emissions, net zero, ice core, paris agreement, plastic pollution, garbage patch, air pollution, microplastic, sustainability,
          rewilding, acid rain, landfill, mitigation, climate crisis, melting ice caps, carbon capture, carbon sink, carbon neutral, ozone
          layer, milankovitch, ipcc, cop summit, coral bleaching, ocean plastic, smog, afforestation, tuvalu, environmental impact
        weak: >-
          pollution, environment, recycling, sustainable, conservation
        pairs:
          prompt: "Match each term to its meaning."
          items:
            [
              ["deforestation", "clearing forests"],
              ["emissions", "gases given off"],
              ["landfill", "burying waste"],
              ["afforestation", "planting new forests"]
            ]
      - id: settlements
        name: towns, cities and land use
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Settlements range from hamlets to cities and grow where the site, work and transport suit people.
          - Land use describes how an area is divided between homes, industry, farming, services and open space.
          - Studying towns and cities involves why they grow and the opportunities and problems that growth brings.
        terms: >-
          settlement, land use, urbanisation, urban, rural, megacity, suburb, cbd, inner city, green belt, brownfield, greenfield,
          regeneration, gentrification, urban sprawl, favela, shanty town, squatter settlement, dharavi, lagos, mumbai, town planning,
          burgess model, commuter, congestion, housing estate, village town city, linear settlement, nucleated, dispersed settlement,
          conurbation, counter urbanisation, rural urban migration, central business district, new town, garden city, zoning, urban change,
          sustainable city, urban area, towns and villages, land is used, transport links, infrastructure, deprivation
        weak: >-
          city, town, hamlet, countryside, slum, rio, factory
        order:
          prompt: "Put these settlements in order, smallest first."
          items: ["hamlet", "village", "town", "city"]
      - id: population
        name: population, migration and development
        stages: [ks3, ks4]
        involves:
          - Population geography looks at where people live, why they move and how their numbers change.
          - Development is compared using measures such as income, health and education, which vary between and within countries.
          - Data about people helps to explain why living conditions differ so much from one place to another.
        terms: >-
          population pyramid, population density, birth rate, death rate, demographic transition, life expectancy, ageing population, push
          and pull factors, one child policy, overpopulation, hdi, gni, development gap, lic, hic, nee, newly emerging economy, infant
          mortality, gapminder, dollar street, brandt line, densely populated, development indicators, world population, population growth,
          population distribution, sparsely populated, dtm, fertility rate, literacy rate, gdp per capita, economic migrant, remittance,
          developing country, uneven development, hans rosling, 100 people village, migrants, emigration, densely, inequality between
          countries, quality of life, standard of living
        weak: >-
          population, migration, development, gdp, aid, emigrate, census
        pairs:
          prompt: "Match each term to its meaning."
          items:
            [
              ["immigration", "moving into a country"],
              ["emigration", "moving out of a country"],
              ["life expectancy", "average length of life"],
              ["population density", "people per square kilometre"]
            ]
      - id: trade
        name: trade, farming and industry
        stages: [ks2, ks3, ks4]
        involves:
          - Trade links places together as food, raw materials and finished goods move from producers to buyers.
          - Economic geography looks at the work people do and why farms, factories and services are where they are.
          - Tracing a product back to its source shows how distant places depend on one another.
        terms: >-
          food miles, imports, exports, import and export, supply chain, globalisation, trade route, container ship, container port,
          fairtrade, fair trade, country of origin, where food comes from, arable, pastoral farming, primary sector, tertiary, quaternary,
          tourism, ecotourism, transnational, tnc, deindustrialisation, panama canal, suez canal, made in china, global trade, world trade,
          shipping route, cash crop, raw materials, economic activity, secondary sector, employment structure, fast fashion, journey of a
          banana, hill farming, multiplier effect, where it came from, grown in, shipped from, freight, tourists, agriculture
        weak: >-
          trade, farming, industry, port, cargo, crop, economy
        pairs:
          prompt: "Match each job to its sector."
          items: [["farmer", "primary"], ["factory worker", "secondary"], ["shop assistant", "tertiary"], ["research scientist", "quaternary"]]
      - id: resources
        name: energy and natural resources
        stages: [ks2, ks3, ks4]
        involves:
          - Natural resources such as fuel, minerals and water are spread unevenly across the world's surface.
          - Energy sources are compared by where they are found, whether they run out and their effects on places.
          - Managing resources involves balancing growing demand against cost, security of supply and care for the environment.
        terms: >-
          natural resources, renewable energy, non renewable, fossil fuel, wind farm, wind turbine, solar farm, hydroelectric, tidal power,
          geothermal, fracking, energy mix, energy security, food security, oil rig, power station, resource management, three gorges,
          dinorwig, open cast, energy resources, energy sources, renewables, wind power, solar power, hydro power, wave power, offshore
          wind, north sea oil, natural gas, biofuel, energy gap, water footprint, rare earth, finite resources, whitelee
        weak: >-
          renewable, quarry, mining, coal, oil, resource
        pairs:
          prompt: "Match each kind of power to its source."
          items:
            [
              ["solar", "sunlight"],
              ["hydroelectric", "flowing river water"],
              ["geothermal", "heat underground"],
              ["tidal", "the rise and fall of the sea"]
            ]
  - name: Geographical skills and fieldwork
    topics:
      - id: maps
        name: maps and plans
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Map work involves using symbols, a key and scale to relate a drawing to real places.
          - Maps and aerial pictures show places from above, making it possible to locate features and plan routes.
          - Reading or making a map depends on showing where things are in relation to one another.
        terms: >-
          map reading, os map, ordnance survey, grid reference, grid ref, six figure, four figure, contour lines, map symbols, map key,
          sketch map, treasure map, drew a map, aerial photo, aerial view, bird's eye view, google earth, google maps, street view,
          satellite image, gis, digimap, trig point, spot height, road atlas, tube map, eastings, northings, choropleth, map skills, map
          making, mapwork, map work, grid square, scale bar, explorer map, landranger, relief map, topographic, map of the garden, map of my
          room, street map, cartography, route on the map, plan view, a to z, aerial
        weak: >-
          map, key, scale, contour, route, plan, legend, symbols
        pairs:
          prompt: "Match each map feature to what it shows."
          items:
            [
              ["key", "what the symbols mean"],
              ["scale", "how distances compare"],
              ["contour lines", "height of the land"],
              ["north arrow", "direction"]
            ]
      - id: compass
        name: compass directions and finding the way
        stages: [ks1, ks2, ks3]
        involves:
          - Compass points give a shared way of describing direction and the position of one place from another.
          - Finding the way involves matching directions and landmarks on the ground with a planned route.
          - Navigation relies on knowing where north is, judging distance and checking position along the way.
        terms: >-
          compass points, compass directions, compass rose, north south east west, never eat shredded wheat, cardinal points, north east,
          south west, north west, south east, geocache, geocaching, what3words, navigator, which way is north, take a bearing, waymarker,
          satnav, points of the compass, eight points, nesw, naughty elephants, using a compass, map and compass, compass bearing, magnetic
          north, true north, due north, facing south, silva compass, set the map, navigator badge, navigation skills, fingerpost, finding
          north, geocached
        weak: >-
          compass, navigate, north, south, east, west, direction, orienteering, gps, signpost
        order:
          prompt: "Put these in order clockwise, starting with north."
          items: ["north", "east", "south", "west"]
      - id: fieldwork
        name: fieldwork
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Fieldwork involves collecting information about a real place by observing, measuring, counting or asking people.
          - A geographical enquiry starts with a question and uses evidence gathered outdoors to reach a conclusion.
          - Findings from the field are presented in sketches, maps and graphs so that patterns can be seen.
        terms: >-
          fieldwork, field work, field sketch, traffic survey, traffic count, pedestrian count, land use survey, environmental quality
          survey, beach profile, clinometer, ranging pole, field studies council, river velocity, bradshaw model, geographical enquiry,
          footfall, shop survey, pebble size, fieldwork enquiry, fieldwork write up, river study, river fieldwork, urban fieldwork, coastal
          fieldwork, flow meter, river depth, channel width, bipolar survey, litter survey, noise survey, land use map, systematic sampling,
          stratified sampling, fsc, sound map
        weak: >-
          survey, field trip, questionnaire, sampling, site
        order:
          prompt: "Put an enquiry in order."
          items: ["ask a question", "collect data", "present the results", "reach a conclusion"]
