# Model-written.
subject: pe
strands:
  - name: Physical education
    topics:
      - id: general
        name: sport and physical activity
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Physical activity builds stamina, strength and coordination through regular movement of many different kinds.
          - Taking part in sport involves practising skills, following rules and adjusting effort to suit the activity.
          - Physical education covers moving with control, keeping active for sustained periods and playing fairly with others.
        terms: >-
          pe, p.e., physical education, phys ed, sport, sports day, multi sports, multisports, multi skills, sports club, sports camp,
          sports hall, sports centre, leisure centre, sports coach, sports leader, sportsmanship, fair play, physical activity, pe kit, home
          ed sports, school games, paralympic, parasport, disability sport, everyone active, this girl can, youth sport trust, sport
          england, dofe physical, tournament, training session, teammate, man of the match, player of the match, player of the week, sporty,
          fixture, coordination, physical, touchline, half time, full time, substitute, drills, dugout, semi final, cup match, captain of
          the team, trophy, podium, heats
        weak: >-
          coach, training, match, team, active, medal, league, squad, olympics, opponent, competition, game, club, won
      - id: active-play
        name: active play
        stages: [eyfs, ks1, ks2]
        involves:
          - Active play involves running, jumping, climbing and balancing, which together build agility and coordination.
          - Energetic games and equipment call for judging space, changing direction and landing or stopping safely.
          - Whole-body play develops strength and balance through repeated movements at different speeds and heights.
        terms: >-
          soft play, softplay, playground, adventure playground, climbing frame, monkey bars, fireman's pole, zip wire, swings, obstacle
          course, assault course, ninja warrior, trim trail, hopscotch, skipping rope, skipping, hula hoop, pogo stick, space hopper,
          stilts, bouncy castle, inflatable, tig, stuck in the mud, bulldog, capture the flag, floor is lava, parachute games, tug of war,
          sack race, egg and spoon, gross motor, tumble tots, wobble board, pikler, slackline, hopping, laser tag, agility, swung, leapt,
          tag game, rope swing, seesaw, roundabout, balanced along, rolled down the hill, crawling, burn off energy
        weak: >-
          park, tag, chase, jump, balance, swing, slide, climb, ran around, stepping stones, gallop
      - id: ball-skills
        name: throwing, catching and aiming
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Throwing, catching and aiming involve watching a target closely and matching force and direction to the distance.
          - Sending and receiving an object depends on timing, body position and coordination between hand and eye.
          - Accuracy in target games comes from a steady stance and an action that can be repeated.
        terms: >-
          throwing and catching, throw and catch, playing catch, ball skills, underarm, overarm, hand eye coordination, beanbag, bean bag
          toss, dodgeball, frisbee, ultimate frisbee, disc golf, juggling, circus skills, diabolo, archery, bow and arrow, golf, crazy golf,
          driving range, putting green, putt, tenpin, ten pin bowling, bowling alley, skittles, boccia, boules, petanque, croquet, quoits,
          curling, kurling, snooker, darts, piggy in the middle, kerby, target game, aim at a target, sending and receiving
        weak: >-
          ball, throw, threw, catch, bounce, aim, target, bowling, arrow
      - id: football
        name: football
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Football involves controlling, passing and striking a ball while keeping track of space and other players.
          - Attacking and defending in football depend on positioning, quick decisions and communication across the team.
          - Close ball control comes from repeated touches with both feet, at changing speeds and in different directions.
        terms: >-
          football, footie, footy, soccer, futsal, five a side, 5 a side, seven a side, kickabout, kick about, keepy uppies, keepie uppies,
          kick ups, goalkeeper, goalie, in goal, penalty, penalties, free kick, corner kick, throw in, offside, striker, midfield, winger,
          centre back, left back, hat trick, clean sheet, nutmeg, cruyff turn, step over, first touch, weak foot, shin pads, astro, 3g
          pitch, little kickers, wildcats, man marking, keeper, crossing and shooting, saved a penalty, under 9s, under 11s, u8s, u9s, u10s,
          u11s, u12s, u13s, u14s, defending
        weak: >-
          goal, dribble, tackle, kick, pitch, scored, header, defender, passing, cones, referee, shoot, boots
        pairs:
          prompt: Match each football word to its meaning.
          items:
            [
              [dribbling, running with the ball],
              [header, playing the ball with the head],
              [throw-in, a restart from the touchline],
              [penalty, a kick from the spot]
            ]
      - id: team-games
        name: team ball games
        stages: [ks2, ks3, ks4]
        involves:
          - Team ball games involve passing, moving into space and working together to attack and defend.
          - Keeping possession depends on accurate passes, awareness of opponents and a clear grasp of the rules.
          - Each position in a team has its own job, and tactics change as play moves on.
        terms: >-
          rugby, tag rugby, touch rugby, rugbytots, scrum, ruck, lineout, scrum half, scored a try, gum shield, netball, goal attack, goal
          shooter, wing attack, wing defence, centre pass, chest pass, bounce pass, shoulder pass, basketball, lay up, layup, free throw,
          shooting hoops, three pointer, hockey, hockey stick, push pass, short corner, lacrosse, handball, korfball, tchoukball, benchball,
          flag football, gaelic football, hurling, shinty, invasion game, zone defence, intercept, outwit, attacking and defending
        weak: >-
          possession, footwork, pivot, marking, dodge, attacker, defence, tactics, rebound, court, hoop
        pairs:
          prompt: Match each sport to one of its terms.
          items: [[rugby, scrum], [netball, wing attack], [basketball, slam dunk], [ice hockey, puck]]
      - id: striking-fielding
        name: striking and fielding games
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Striking and fielding games involve batting, bowling and catching, with quick decisions about when to run.
          - Batters look for gaps in the field, while fielders work together to return the ball quickly.
          - Hitting a moving ball depends on grip, stance and watching it all the way onto the bat.
        terms: >-
          cricket, kwik cricket, french cricket, beach cricket, all stars cricket, dynamos, cricket nets, wicket, wicket keeper,
          wicketkeeper, stumps, bails, batting, batsman, bowler, bowled, spin bowling, leg spin, off spin, fast bowling, yorker, googly,
          lbw, not out, innings, forward defensive, cover drive, pull shot, long barrier, fielding, fielder, rounders, backstop, half
          rounder, softball, baseball, tee ball, home run, kickball, striking and fielding, bat and ball, batter
        weak: >-
          bat, nets, crease, umpire, boundary, runs, overs, pads
      - id: racket-sports
        name: racket and net games
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Racket and net games involve tracking a ball or shuttle, moving into position and returning it accurately.
          - Keeping a rally going depends on footwork, timing and control of the strength of each shot.
          - Points are won by placing shots into space and recovering quickly, ready for the next return.
        terms: >-
          tennis, mini tennis, short tennis, lta, lta youth, badminton, shuttlecock, table tennis, ping pong, squash court, played squash,
          padel, pickleball, racketball, volleyball, swingball, racket, racquet, forehand, backhand, topspin, backspin, drop shot, overhead
          clear, net shot, volley, lob, deuce, tie break, baseline, tramlines, second serve, double fault, ready position, split step, net
          and wall, dig set spike, serve and return, over the net
        weak: >-
          rally, serve, court, net, shuttle, smash, squash, doubles, singles
      - id: gymnastics
        name: gymnastics and trampolining
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Gymnastics and trampolining involve holding shapes, jumping, rolling and landing with control and body tension.
          - Single moves are practised separately and then linked into a sequence with a clear start and finish.
          - Strength, flexibility and balance all contribute to moving safely on the floor and on apparatus.
        terms: >-
          gymnastics, gymnast, cartwheel, handstand, headstand, forward roll, backward roll, roly poly, teddy bear roll, log roll, round
          off, roundoff, walkover, handspring, back flip, backflip, front flip, somersault, backbend, kickover, the splits, straddle, pike,
          tuck jump, arabesque, balance beam, uneven bars, pommel, springboard, air track, tumbling, acro, leotard, trampoline,
          trampolining, seat drop, front drop, swivel hips, cheerleading, parkour, aerial silks, aerial hoop, trapeze, counterbalance, body
          tension, rolls and jumps, apparatus work, floor routine, upside down, bridge kickover
        weak: >-
          beam, vault, bars, mat, apparatus, flip, bridge, routine, dismount, gym, landing, roll
        pairs:
          prompt: Match each gymnastic shape to its description.
          items:
            [
              [tuck, knees pulled in to the chest],
              [pike, folded with straight legs together],
              [straddle, sitting with straight legs apart],
              [arch, back curved backwards]
            ]
      - id: dance
        name: dance
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Dance involves moving in time, controlling posture and linking steps into patterns that can be repeated.
          - Changes of level, speed and direction allow a dance to express a mood or an idea.
          - Learning or inventing a routine calls for coordination, memory for movement and awareness of the surrounding space.
        terms: >-
          dance, dancing, dancer, ballet, tap dance, tap class, street dance, streetdance, breakdance, breakdancing, contemporary dance,
          modern dance, jazz dance, irish dancing, highland dancing, ballroom, salsa class, cha cha, jive, bollywood dance, bhangra,
          bharatanatyam, kathak, ceilidh, maypole, morris dancing, line dancing, zumba, just dance, choreography, choreograph, plie,
          pirouette, pointe, barre, jete, port de bras, shuffle ball change, time step, istd, idta, rad exam, babyballet, diddi dance,
          majorettes, musical statues, dance moves, tutu, canon and unison, movement phrase
        weak: >-
          tap, routine, moves, unison, canon, troupe, hip hop, twirl, waltz
      - id: athletics
        name: running and athletics
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Running and athletics involve pacing effort, refining technique and comparing a performance with earlier attempts.
          - Speed, stamina and power are each built by different kinds of running, jumping and throwing practice.
          - Athletic events depend on good posture, steady breathing and a proper warm-up before any hard effort.
        terms: >-
          athletics, parkrun, park run, junior parkrun, couch to 5k, c25k, 5k, 10k, 2k run, fun run, daily mile, cross country, jog,
          jogging, went for a run, running club, harriers, sprint, sprint start, starting blocks, 100m, 200m, 800m, 1500m, relay, baton,
          hurdles, long jump, high jump, triple jump, fosbury flop, javelin, shot put, discus, howler, speed bounce, track and field,
          personal best, pb, triathlon, duathlon, marathon, strava, racing each other, finish line, 400m, 60m, 3k, runner
        weak: >-
          run, ran, running, race, lap, track, pace, spikes, stamina, km
        pairs:
          prompt: Match each event to its description.
          items: [[relay, a team passes a baton], [javelin, a spear is thrown], [hurdles, runners clear barriers], [shot put, a heavy ball is pushed]]
      - id: cycling
        name: cycling and scooting
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Cycling and scooting involve balancing, steering and braking while staying aware of what lies ahead.
          - Riding over different surfaces and slopes builds leg strength, stamina and control of speed.
          - Safe riding depends on looking around, stopping smoothly and shifting weight through turns and over bumps.
        terms: >-
          cycling, cyclist, bike ride, cycle ride, cycled, rode her bike, rode his bike, riding a bike, balance bike, stabilisers, pedal,
          pedalling, bikeability, cycling proficiency, mountain bike, mountain biking, mtb, bmx, pump track, velodrome, cyclocross,
          singletrack, blue trail, red trail, berm, bunny hop, wheelie, handlebars, scooter, scoot, scooting, stunt scooter, tailwhip,
          trike, unicycle, tandem, sustrans, cycle path, go ride, cycle track
        weak: >-
          bike, bicycle, ride, rode, helmet, towpath, saddle, brakes, uphill
      - id: skating
        name: skating and snow sports
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Skating and snow sports involve balancing while gliding, and shifting weight to turn or to stop.
          - Bent knees and a steady upper body help to keep control as speed and surface change.
          - New moves are built up in small steps, alongside knowing how to fall and get up safely.
        terms: >-
          skating, skate, skateboard, skateboarding, skatepark, skate park, ollie trick, kickflip, shuvit, drop in ramp, half pipe, quarter
          pipe, longboard, roller skate, rollerblade, roller disco, roller derby, inline skates, heelys, ice skating, ice rink, rink, figure
          skating, skate uk, crossovers, ice hockey, ski, skiing, dry slope, ski slope, snowboard, snowboarding, snowplough, parallel turn,
          snowdome, snozone, chill factore, slalom, sledging, knee pads
        weak: >-
          ramp, glide, slope, grind, board
      - id: martial-arts
        name: martial arts
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Martial arts involve precise stances and techniques, practised with self-control and respect for a partner.
          - Set sequences and partner drills build balance, quick reactions and accurate control of each movement.
          - Progress in combat sports comes from repeating basic techniques and applying them safely within strict rules.
        terms: >-
          martial arts, karate, judo, taekwondo, tae kwon do, tkd, jiu jitsu, ju jitsu, bjj, aikido, kung fu, kickboxing, muay thai, boxing
          club, boxing, krav maga, capoeira, kendo, wrestling, fencing club, epee, sabre, parry, riposte, dojo, sensei, kata, kumite,
          poomsae, randori, sparring, breakfall, roundhouse, front kick, pad work, punch bag, uppercut, grappling, yellow belt, orange belt,
          green belt, blue belt, brown belt, black belt, self defence, belt grading, throws and holds
        weak: >-
          belt, grading, fencing, stance, jab, bout, punch, gi
        pairs:
          prompt: Match each martial art to the country it comes from.
          items: [[judo, Japan], [taekwondo, Korea], [kung fu, China], [capoeira, Brazil], [Muay Thai, Thailand]]
      - id: outdoor-adventure
        name: walking and outdoor adventure
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Outdoor adventure involves sustained effort over varied ground, with sensible judgements about route, weather and risk.
          - Walking and outdoor challenges build stamina and sure footing, and often depend on cooperation with others.
          - Being active outdoors calls for suitable kit, a steady pace and persistence when the going gets hard.
        terms: >-
          hike, hiking, hill walk, hillwalking, fell walk, long walk, mile walk, ramble, trek, summit, trig point, snowdon, yr wyddfa,
          scafell, ben nevis, pen y fan, mam tor, catbells, munro, wainwright, three peaks, ten tors, dofe expedition, practice expedition,
          orienteering, geocaching, caving, potholing, gorge walking, ghyll scrambling, coasteering, outward bound, pgl, outdoor pursuits,
          outdoor and adventurous, oaa, walking boots, night hike, step count, walked miles, scrambled up, to the top, trekked
        weak: >-
          walk, miles, expedition, steep, trail, rucksack, hill, steps, scramble
      - id: climbing
        name: climbing
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Climbing involves planning a route, placing hands and feet precisely and shifting weight from hold to hold.
          - Moving at height builds grip, balance and core strength, along with careful judgement of risk.
          - Safe climbing depends on checking holds and equipment, and on knowing how to come down again.
        terms: >-
          climbing wall, rock climbing, indoor climbing, climbing centre, climbing club, climbing lesson, bouldering, belay, belaying, auto
          belay, top rope, lead climbing, abseil, abseiling, nicas, nibas, clip n climb, clip and climb, go ape, high ropes, low ropes, via
          ferrata, carabiner, karabiner, figure of eight knot, crag, overhang, heel hook, dyno, crimp, foothold, handhold, chalk bag,
          climbing hangar, tree climbing, climbed a tree, leap of faith, jacob's ladder, blue route, top of the wall
        weak: >-
          climbing, climbed, harness, holds, traverse, rope, boulder, wall
      - id: riding
        name: horse riding
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Horse riding involves keeping a balanced seat and giving clear signals with the legs, hands and voice.
          - Each of a horse's paces has its own rhythm, which a rider must follow with good posture.
          - Riding builds core strength and coordination, and calls for calm, safe handling of a large animal.
        terms: >-
          horse riding, horseriding, riding lesson, riding school, pony club, pony ride, pony trek, pony day, rising trot, sitting trot,
          trot, trotting, canter, cantering, dressage, showjumping, show jumping, cross pole, trotting poles, gymkhana, eventing,
          equestrian, stirrup, reins, lead rein, bridle, tack up, tacking up, hacking out, manege, jodhpurs, rda, riding for the disabled,
          bhs, mounting block, half halt
        weak: >-
          pony, horse, stables, hack, saddle, arena, mucking out
        order:
          prompt: Put a horse's paces in order, slowest first.
          items: [walk, trot, canter, gallop]
      - id: fitness
        name: fitness and flexibility
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Fitness work involves repeating exercises with good form to build strength, stamina, balance or flexibility.
          - A sound session begins with a warm-up, raises the effort gradually and ends by cooling down.
          - Controlled movement and steady breathing help the body to hold positions and keep going for longer.
        terms: >-
          workout, work out video, joe wicks, body coach, hiit, circuit training, fitness, press up, push up, sit up, pull up, burpee,
          squat, lunge, star jump, jumping jack, wall sit, held a plank, dumbbell, kettlebell, deadlift, bench press, resistance band,
          weight training, treadmill, rowing machine, junior gym, teen gym, crossfit, bootcamp, calisthenics, cardio, aerobics, yoga, cosmic
          kids, pilates, sun salutation, downward dog, tree pose, tai chi, ring fit, gonoodle, andy's wild workouts, cool down, plank hold,
          out of breath, sweaty, core strength, strength and
        weak: >-
          exercise, gym, stretch, plank, warm up, reps, weights, core, flexibility, circuits, strength
      - id: sport-theory
        name: the theory of sport and training
        stages: [ks3, ks4]
        involves:
          - The theory of sport covers how the body responds to exercise and how training improves performance.
          - Analysing a performance involves identifying strengths and weaknesses and choosing suitable methods to address them.
          - Sports performance is shaped by fitness, technique and mindset, and by the opportunities people have to participate.
        terms: >-
          gcse pe, pe theory, btec sport, sports science, sport studies, sports psychology, components of fitness, principles of training,
          fitt, progressive overload, specificity, reversibility, fartlek, interval training, continuous training, plyometric, training
          zone, training programme, personal exercise programme, bleep test, cooper run, illinois agility, sit and reach, muscular
          endurance, cardiovascular endurance, vo2 max, epoc, planes and axes, sagittal, somatotype, inverted u, mental rehearsal,
          gamesmanship, doping, performance enhancing, commercialisation of sport, everlearner, sports injury, officiating, referee course
        weak: >-
          aerobic, anaerobic, athlete, performer, endurance, sponsorship, recovery, arousal, participation
        pairs:
          prompt: Match each part of fitness to its meaning.
          items:
            [
              [agility, changing direction quickly],
              [flexibility, range of movement at a joint],
              [stamina, keeping going for a long time],
              [balance, staying steady]
            ]
  - name: Swimming and water safety
    topics:
      - id: swimming
        name: swimming
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Swimming involves floating, controlling the breath and coordinating arms and legs to move through the water.
          - Confidence in water grows from floating and submerging towards recognised strokes and safe self-rescue.
          - A streamlined position and a steady kick let a swimmer travel further with less effort.
        terms: >-
          swim, swimming, swam, swimmer, front crawl, backstroke, back stroke, breaststroke, breast stroke, butterfly stroke, doggy paddle,
          treading water, tread water, sculling, star float, mushroom float, push and glide, tumble turn, dolphin kick, kickboard, pull
          buoy, armbands, arm bands, woggle, pool noodle, deep end, shallow end, lido, swimming baths, swim england, water babies, puddle
          ducks, rookie lifeguard, lifesaving, self rescue, diving board, surface dive, snorkelling, water polo, swimming gala, medley, 25m
          badge, a width, goggles and, face in the water, crawl and, stage 3, stage 4, stage 5, stage 6, floats and noodles
        weak: >-
          pool, lengths, widths, dive, goggles, float, stroke, underwater, gala, lane, noodle, metres
      - id: water-sports
        name: water sports
        stages: [ks2, ks3, ks4]
        involves:
          - Water sports involve balancing and steering a craft or board while allowing for wind, waves and current.
          - Safety on open water depends on the right equipment and on knowing what to do after falling in.
          - Paddling, rowing, sailing and surfing each call for core strength, good timing and awareness of conditions.
        terms: >-
          kayak, kayaking, canoe, canoeing, paddleboard, paddle board, paddleboarding, sup, sailing, dinghy, rya, optimist dinghy, topper,
          pico, tacking and gybing, gybe, capsize, capsize drill, tiller, windsurf, windsurfing, surfing, surf lesson, surfboard, bodyboard,
          bodyboarding, wakeboard, water ski, rowing club, rowing, regatta, dragon boat, white water, rafting, buoyancy aid, wetsuit, paddle
          uk, sea cadets, aqua park, nippers, eskimo roll
        weak: >-
          paddle, sail, oar, boat, helm, waves, reservoir, rowed
        pairs:
          prompt: Match each boating word to its meaning.
          items: [[bow, the front], [stern, the back], [port, the left side], [starboard, the right side]]
