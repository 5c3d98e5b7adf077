# Model-written.
subject: pshe
strands:
  - name: Health and wellbeing
    topics:
      - id: general
        name: personal and social development
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Personal and social development covers looking after health, getting on with others and making considered choices.
          - Everyday situations raise questions about wellbeing, relationships and responsibility that can be talked through.
          - This area involves the knowledge and habits that help people to stay healthy, safe and independent.
        terms: >-
          pshe, pshce, pse, rse, rshe, psed, phse, personal development, personal and social, social and emotional, life skills, wellbeing,
          well being, health and wellbeing, health education, relationships education, social skills, soft skills, circle time, jigsaw pshe,
          coram life education, life bus, asdan, emotional literacy, elsa session, social story, youth club, youth worker, mentoring, skills
          builder, character education, skills for life, bbc teach pshe, big life journal, deschooling chat
        weak: >-
          mentor, mature, growing up, choices, heart to heart, social
      - id: feelings
        name: feelings and emotions
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Understanding feelings involves naming them, noticing how they affect the body and finding safe ways to express them.
          - Strong emotions are easier to manage with simple strategies such as pausing, breathing slowly and talking.
          - People can feel differently about the same event, and faces, voices and actions give clues.
        terms: >-
          feelings, emotions, big feelings, naming feelings, emotion cards, feelings wheel, feelings chart, colour monster, zones of
          regulation, red zone, green zone, self regulation, emotional regulation, co regulation, dysregulated, calm corner, calm down,
          calming strategy, calm jar, worry monster, worry box, worry doll, huge bag of worries, ruby's worry, inside out, anger, angry
          feelings, temper, jealous, jealousy, disappointment, embarrassed, belly breathing, deep breaths, count to ten, interoception,
          sensory overload, used his words, used her words, frustration, emotional, how he felt, how she felt, how it felt, how i feel,
          talked it through, sulk, rage, furious, grumpy, panicky, panicked, jitters, butterflies in tummy, cool off, cooled down, calm
          himself, calm herself, let it go, bottled up, open up, big emotions, self control, patience, impatient, guilty feeling, ashamed,
          fears, nightmares
        weak: >-
          angry, sad, cross, upset, worried, worry, meltdown, frustrated, scared, calm, overwhelmed, tantrum, nervous, cried, tears
      - id: mental-health
        name: mental wellbeing
        stages: [ks2, ks3, ks4]
        involves:
          - Looking after mental wellbeing involves noticing stress, using ways of coping and knowing when to seek help.
          - Rest, activity, time outdoors and contact with other people all affect mood and state of mind.
          - Thoughts, feelings and actions influence one another, so changing one can help to shift the others.
        terms: >-
          mental health, mental wellbeing, anxiety, anxious thoughts, panic attack, depression, low mood, exam stress, burnout, mindfulness,
          meditation app, guided meditation, headspace, body scan, box breathing, breathing exercise, grounding technique, gratitude
          journal, happyself, mood tracker, self care, coping strategy, cbt, negative thoughts, catastrophising, counsellor, counselling,
          play therapy, camhs, youngminds, young minds, kooth, place2be, samaritans, self harm, eating disorder, loneliness, five ways to
          wellbeing, stigma
        weak: >-
          stress, anxious, therapy, therapist, relax, cope, gratitude, journaling, lonely, mood, meditation
      - id: confidence
        name: confidence and resilience
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Confidence and resilience grow through recognising strengths, trying unfamiliar things and carrying on after setbacks.
          - Setting a realistic goal involves breaking it into steps and treating mistakes as useful information.
          - A sense of identity comes from knowing personal qualities, interests and needs, and being able to express them.
        terms: >-
          self esteem, self confidence, self worth, self belief, resilience, growth mindset, fixed mindset, power of yet, affirmation,
          positive self talk, goal setting, setting goals, new year resolution, vision board, comfort zone, you are awesome, perfectionism,
          making mistakes, setback, bounce back, all about me, what makes me special, my strengths, personal strengths, body image, body
          confidence, self image, self advocacy, assertive, speaking up, shyness, being brave, role model, losing gracefully, good loser,
          confident, perseverance, proud of myself, lost gracefully, bad loser, losing well
        weak: >-
          confidence, brave, shy, proud, identity, persevere, unique, strengths, courage
      - id: healthy-lifestyle
        name: healthy habits
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Healthy habits include regular sleep, varied food, daily activity and a sensible balance of time on screens.
          - Everyday choices about food, rest and routine affect energy and mood as well as long-term health.
          - Keeping well involves knowing what the body needs and noticing what influences daily choices.
        terms: >-
          healthy eating, healthy lifestyle, healthy choices, healthy habits, healthy snack, staying healthy, keeping healthy, five a day, 5
          a day, eat the rainbow, junk food, sugary drinks, fizzy drinks, energy drinks, sugar swap, change4life, trying new foods, fussy
          eating, hydration, drinking water, sleep routine, bedtime routine, sleep hygiene, sleep diary, enough sleep, screen time, digital
          detox, screen free, habit tracker, sun safety, sun cream, sunscreen, sunburn, balanced lifestyle, self examination, blood
          donation, organ donation, sleep matters, balanced diet, sugar in, wellness, screens before bed, sugary, good for us, bad for us,
          eating well, bedtime habits, late nights, wind down, treats and, healthy plate
        weak: >-
          healthy, unhealthy, sleep, diet, sugar, habit, health, bedtime, treats, screens
      - id: hygiene
        name: hygiene and health care
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Personal hygiene involves regular routines, such as washing and brushing teeth, that help to prevent illness.
          - Looking after the body includes keeping clean and knowing how doctors, dentists and others can help.
          - Simple daily care limits the spread of germs and makes it easier to notice when something is wrong.
        terms: >-
          hygiene, personal hygiene, hand washing, handwashing, washing hands, wash hands, brushing teeth, tooth brushing, toothbrushing,
          toothbrush, flossing, disclosing tablet, plaque, dental health, oral health, tooth decay, deodorant, body odour, showering,
          washing hair, head lice, nits, potty training, toilet training, catch it bin it, blowing nose, spreading germs, e-bug, get well
          soon, inhaler, epipen, managing allergies, immunisation, pharmacist, health services, skincare, soap and water, clean teeth
        weak: >-
          germs, dentist, doctor, nurse, optician, teeth, soap, vaccination, gp, asthma, allergy, wash, bath
        order:
          prompt: Put the steps of washing hands in order.
          items: [wet the hands, add soap, rub all over, rinse off the soap, dry the hands]
      - id: growing-up
        name: growing and changing
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Growing and changing covers how bodies, feelings and responsibilities alter on the way to adulthood.
          - Accurate words and reliable information make it easier to understand the body and to ask questions.
          - Everyone develops at a different rate, and trusted adults and health services can offer advice.
        terms: >-
          puberty, period talk, first period, periods, period pants, period products, sanitary, tampon, menstrual wellbeing, body changes,
          changing body, voice breaking, wet dream, first bra, shaving, acne, mood swings, adolescence, what's happening to me, growing up
          book, birds and the bees, facts of life, where babies come from, how babies are made, sex education, sex ed, contraception,
          condom, sti, sexual health, safe sex, pregnancy choices, teenage pregnancy, amaze videos, brook advice, body will change, hormones
          and moods, bra, spots and skin, menstruation, menopause, miscarriage
        weak: >-
          hormones, pregnancy, period, spots, teenager, pads, fertility
      - id: safety
        name: keeping safe
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Keeping safe involves spotting hazards, judging how serious they are and knowing how to get help.
          - Roads, water, fire and the home each have safety rules that reduce the chance of harm.
          - Thinking through a risky situation in advance makes it easier to act calmly if it happens.
        terms: >-
          road safety, green cross code, stop look listen, crossing the road, zebra crossing, pelican crossing, green man, hi vis, seat
          belt, fire safety, fire drill, smoke alarm, escape plan, stop drop and roll, fire station, firefighter, firework safety, firework
          code, water safety, beach safety, beach flags, float to live, rip current, rnli, rail safety, level crossing, stranger danger,
          clever never goes, safe stranger, getting lost, got lost, personal safety, home safety, staying safe, keeping safe, crucial crew,
          junior citizen, hazard spotting, carbon monoxide alarm, knife crime, county lines, safely, dangerous, unsafe, what to do if, if he
          got lost, our address, lifeguard flags, risky, stranger's car, crossing roads, look both ways, road sense, green cross, my number,
          home address, matches and lighters, poisonous, lost in a shop, personal information, emergency number, fire escape
        weak: >-
          safety, safe, danger, hazard, risk, stranger, kerb, matches, lost, phone number
        pairs:
          prompt: Match each safety item to what it does.
          items:
            [
              [smoke alarm, warns of fire],
              [helmet, protects the head],
              [life jacket, keeps a person afloat],
              [reflective strip, shows up in headlights]
            ]
      - id: first-aid
        name: first aid
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - First aid involves checking for danger, calling for help and giving simple care until that help arrives.
          - Common injuries such as cuts, burns and bumps each have a few basic steps of treatment.
          - An emergency call needs clear information about what has happened and exactly where help is needed.
        terms: >-
          first aid, first aider, first aid kit, mini first aid, st john ambulance, badgers first aid, red cross, cpr, chest compressions,
          rescue breaths, resuscitation, resus, recovery position, defibrillator, defib, aed, drabc, dr abc, primary survey, choking, back
          blows, abdominal thrusts, heimlich, bandage, sling, nosebleed, scald, treating burns, graze, sprain, cold compress, anaphylaxis,
          unconscious, unresponsive, casualty, 999, call 111, emergency call, emergency services, paramedic, restart a heart, emergency aid
        weak: >-
          ambulance, emergency, plaster, burn, bleeding, wound, injury, ice pack, sting
        pairs:
          prompt: Match each problem to the first aid it needs.
          items:
            [
              [a burn, cool running water for 20 minutes],
              [a bleeding cut, firm pressure on the wound],
              [a nosebleed, lean forward and pinch the nose],
              [choking and unable to cough, back blows]
            ]
      - id: substances
        name: medicines, alcohol and other drugs
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - This topic covers how medicines are used safely and how other substances can harm health.
          - Reliable facts about alcohol, nicotine and other drugs help people to weigh risks and resist pressure.
          - Some substances and habits are addictive, and both the law and support services exist to limit harm.
        terms: >-
          vaping, vape, e-cigarette, smoking, cigarette, tobacco, nicotine, passive smoking, alcohol, alcohol units, binge drinking,
          underage drinking, drink driving, drunk, hangover, drink spiking, spiked, drugs, illegal drugs, drug education, cannabis,
          ketamine, cocaine, ecstasy, nitrous oxide, talk to frank, addiction, addictive, substance misuse, overdose, medicine safety,
          medicine cabinet, prescription drugs, childproof, household chemicals, gambling, betting, drinkaware, snus
        weak: >-
          medicine, tablets, dose, caffeine, calpol, substance, wine, beer
  - name: Relationships
    topics:
      - id: friendship
        name: friendship and cooperation
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Friendship and cooperation involve listening, taking turns and considering how things look to someone else.
          - Disagreements can be repaired by explaining calmly, apologising where needed and agreeing a fair way forward.
          - Getting on with others rests on kindness, honesty and respect, in play as well as shared tasks.
        terms: >-
          friendship, making friends, new friend, good friend, fell out, falling out, made up with, taking turns, turn taking, sharing toys,
          saying sorry, said sorry, apologise, apology, compromise, conflict resolution, kindness, acts of kindness, being kind, bucket
          filling, filled a bucket, empathy, manners, please and thank you, polite, cooperation, cooperate, teamwork, socialising, playdate,
          play date, sleepover, home ed meet, social meet, left out, joining in, compliment, honesty, telling the truth, squabble, active
          listening, friend trouble, argument with, kind to, unkindness, forgive, forgave, include others, included him, included her,
          shared with, sorted it out, made up after, getting along, respectful, best friend, bestie, made it up, patch things up, owned up,
          lied, honest, promise keeping, interrupting, kindly, thoughtful, considerate, sibling row, bickering, peacemaker, take it in
          turns, hurt feelings, his turn, her turn
        weak: >-
          friend, share, kind, argument, sorry, negotiate, comforted, included, trust, lying, meet up, row, turns
      - id: bullying
        name: bullying and peer pressure
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Work on bullying and pressure involves recognising hurtful behaviour and knowing how to respond and whom to tell.
          - People who witness unkindness can help by refusing to join in, offering support and reporting it.
          - Resisting pressure from a group is easier with a few prepared words and a trusted person to ask.
        terms: >-
          bully, bullying, bullied, anti bullying, anti-bullying week, odd socks day, cyberbullying, name calling, teasing, teased, picked
          on, picking on, banter, bystander, upstander, peer pressure, peer influence, dared, dares, fitting in, ganging up, clique, gossip,
          rumours, frenemy, toxic friend, hurtful, unkind, mean comments, nasty messages, standing up for, stood up for, kidscape, diana
          award, harassment, trolling, wrinkled heart
        weak: >-
          pressure, excluded, mean, nasty, laughed at, gang, popular
      - id: families
        name: families and caring for others
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Families take many forms, and their members give one another care, security and practical support.
          - Caring for a person or an animal involves noticing needs and meeting them gently and reliably.
          - Being part of a household brings responsibilities, which change as people grow and circumstances alter.
        terms: >-
          different families, types of family, all kinds of families, two mums, two dads, single parent, step family, stepfamily, blended
          family, adoption, adopted, fostering, foster family, life story work, new baby, new sibling, baby brother, baby sister, young
          carer, caring for, looking after, babysitting, nappy change, parenting, family meeting, family life, special people, civil
          partnership, commitment, pet care, caring for pets, responsibility for, dementia, tango makes three, great big book of families
        weak: >-
          family, sibling, marriage, carer, baby, pet, gentle, poorly
      - id: loss
        name: change and loss
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Change and loss bring a mixture of feelings, which people experience and express in different ways.
          - Talking, remembering and keeping familiar routines can all help when life changes or someone is missed.
          - Coping with a big change involves understanding what is happening and knowing who can give support.
        terms: >-
          grief, grieving, bereavement, bereaved, memory box, memory jar, pet died, hamster died, cat died, dog died, grandad died, nan
          died, passed away, put to sleep, saying goodbye, badger's parting gifts, goodbye mog, invisible string, memory tree, sad book,
          winston's wish, cruse, hospice, divorce, parents separating, two homes, moving house, moving away, homesick, big changes, coping
          with change, change and loss, missing dad, missing mum, separation anxiety, death of, buried the, miss him, miss her, grave
        weak: >-
          death, died, dying, funeral, loss, transition, miss, separation, memories
      - id: consent
        name: boundaries and respectful relationships
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Respectful relationships depend on asking permission, accepting the answer and recognising each person's right to privacy.
          - Understanding boundaries includes noticing when something feels wrong and knowing which trusted adults to tell.
          - Healthy relationships are marked by trust and equality, and are free from pressure or control.
        terms: >-
          consent, personal boundaries, body boundaries, personal space, body autonomy, my body belongs to me, pants rule, pantosaurus,
          underwear rule, nspcc, childline, private parts, safe touch, unwanted touch, secrets and surprises, good secrets, bad secrets,
          trusted adult, safe adult, asking permission, saying no, healthy relationship, unhealthy relationship, respectful relationship,
          romantic relationship, red flags, coercive control, controlling behaviour, gaslighting, domestic abuse, dating, boyfriend,
          girlfriend, break up, crush on, sexual harassment, forced marriage, speak out stay safe, hugs and
        weak: >-
          boundaries, privacy, permission, secret, hug, relationship, uncomfortable, respect, abuse, private
      - id: differences
        name: respecting differences
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Respecting differences involves noticing what people share, valuing what makes them distinct and treating everyone fairly.
          - Stereotypes are fixed ideas about groups, and questioning them helps people to be seen as individuals.
          - Including others means understanding that people think, move and communicate in many different ways.
        terms: >-
          stereotype, gender stereotypes, neurodiversity, neurodivergent, autism, autistic, adhd, disability, disabled, hidden disability,
          wheelchair user, sunflower lanyard, guide dog, inclusion, inclusive, everyone is different, same and different, celebrating
          difference, respecting differences, being different, boys toys, girls toys, lgbt, lgbtq, pride month, gender identity, sexual
          orientation, coming out, homophobia, sexism, misogyny, masculinity, unconscious bias, no outsiders, skin colour, a kind of spark
        weak: >-
          differences, prejudice, diversity, racism, tolerance, diagnosis, accept
  - name: Living in the wider world
    topics:
      - id: online-life
        name: wellbeing online
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Wellbeing online involves treating people respectfully, guarding private information and telling someone about anything worrying.
          - What appears online is often selected or edited, and it can influence mood, spending and self-image.
          - Sensible use of devices includes setting limits and thinking about who might see what is shared.
        terms: >-
          social media, influencer, instagram filters, edited photos, airbrushed, fomo, doomscrolling, doom scrolling, comparing online,
          online friends, online strangers, online relationships, online behaviour, group chat, phone contract rules, first phone, phone
          rules, family agreement, age rating, age restriction, pegi, bbfc, loot box, in app purchases, sexting, nudes, sextortion, online
          grooming, pornography, harmful content, oversharing, snapchat streaks, digital wellbeing, thinkuknow, ceop, jessie and friends,
          viral challenge, discord, messaged, online world, being online
        weak: >-
          online safety, tiktok, instagram, snapchat, whatsapp, likes, followers, blocked, selfie, online, phone
      - id: money-choices
        name: spending and saving
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Decisions about spending and saving involve separating needs from wants and planning for things that come later.
          - Looking after money includes keeping track of it, keeping it safe and noticing pressure to spend.
          - People earn, save and spend in different ways, and each choice means giving up something else.
        terms: >-
          needs and wants, wants and needs, need or want, saving up, savings goal, saving jar, spend save give, gohenry, go henry, rooster
          money, hyperjar, starling kite, nimbl, bank account, debit card, bank card, pin number, cash machine, impulse buy, impulse buying,
          spending diary, spending habits, allowance, money management, managing money, money choices, money worries, moneysense, lifeskills
          barclays, financial education, money mule, buyer's remorse, earning money, pester power, birthday money, pocket money choices,
          borrowing and saving, spend or save, worth the money, savings account, interest on savings, bills, household budget
        weak: >-
          pocket money, save, spend, budget, bank, afford, advert, scam, earn
      - id: careers
        name: work and future plans
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Thinking about work involves matching interests and strengths to different jobs and the routes into them.
          - Jobs call for different skills and qualifications, alongside common habits such as reliability and clear communication.
          - Planning ahead for study or work means gathering information, comparing options and setting next steps.
        terms: >-
          career, careers fair, careers advice, cv, cover letter, personal statement, job application, job interview, mock interview, work
          experience, work shadowing, saturday job, part time job, paper round, apprenticeship, t level, sixth form, college open day,
          college application, college interview, post 16, gcse options, ucas, employability, transferable skills, aspiration, dream job,
          when i grow up, different jobs, people who help us, kidzania, enterprise, young enterprise, entrepreneur, own business, business
          plan, fiver challenge, workplace, employer, interview practice, profession, salary
        weak: >-
          job, college, university, interview, business, stall, customer, qualification, ambition, work
      - id: independence
        name: everyday independence
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Everyday independence involves learning routine tasks step by step and taking responsibility for seeing them through.
          - Managing daily life calls for planning time, looking after belongings and asking for help when needed.
          - Practical routines at home and out in public become easier with practice and gradually less support.
        terms: >-
          chores, chore chart, housework, laundry, washing machine, washing up, dishwasher, hoovering, hoovered, vacuuming, ironing,
          mopping, folding clothes, pegging out, changing bedding, made his bed, made her bed, tidying, tidied, declutter, laying the table,
          set the table, shoelaces, shoe laces, tying laces, getting dressed, dressed himself, dressed herself, packed own bag, morning
          routine, visual timetable, time management, executive function, travel training, bus alone, home alone, own key, practical life,
          independence, living skills, on his own for the first, on her own for the first, responsible, independent, by bus alone, own
          appointment, own packing, own alarm, own washing, own laundry, own lunchbox, own bag, tie his laces, tie her laces, life admin,
          own bedroom, by train alone, walked alone, stayed home alone
        weak: >-
          responsibility, routine, tidy, organise, laces, buttons, planner, bins, cleaning
