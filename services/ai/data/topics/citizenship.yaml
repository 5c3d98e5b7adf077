# Model-written.
subject: citizenship
strands:
  - name: Democracy and government
    topics:
      - id: general
        name: citizenship
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Citizenship covers how society is governed, how laws work and how people take part in public life.
          - Being a citizen brings both rights and responsibilities, in the local community and further afield.
          - Questions about public life involve weighing evidence, hearing different views and considering what is fair.
        terms: >-
          citizenship, citizenship studies, gcse citizenship, citizen, good citizen, active citizen, civics, civic, civic duty, politics,
          political, british values, fundamental british values, young citizens, association for citizenship teaching, votes for schools,
          politics for beginners, politics club, political literacy, public life, public affairs, social studies, modern studies, life in
          the uk test, citizenship ceremony, civil society, social issues, social justice, smart school councils, how the country is run,
          rest is politics, world issues badge, public issue, community issue
        weak: >-
          society, issue, public, responsibility, policy
      - id: parliament
        name: Parliament and how laws are made
        stages: [ks2, ks3, ks4]
        involves:
          - Parliament debates public issues, makes and changes laws, and holds the government of the day to account.
          - A proposed law is examined and voted on in both Houses before it receives Royal Assent.
          - Members of Parliament each represent an area, and raise the concerns of the people who live there.
        terms: >-
          parliament, houses of parliament, house of commons, house of lords, commons, westminster, mp, member of parliament, local mp, mp's
          surgery, backbencher, frontbench, pmqs, prime minister's questions, mr speaker, black rod, hansard, select committee, private
          member's bill, second reading, royal assent, act of parliament, how laws are made, green paper, white paper, legislation,
          legislature, party whip, division lobby, life peer, hereditary peer, parliament week, bbc parliament, green benches, despatch box,
          scrutiny, bicameral
        weak: >-
          bill, lords, speaker, chamber, opposition, amendment, big ben, peers
        pairs:
          prompt: Match each word to its meaning.
          items:
            [
              [bill, a proposed law],
              [Act, a law passed by Parliament],
              [constituency, the area an MP represents],
              [Speaker, chairs debates in the Commons]
            ]
        order:
          prompt: Put these stages of a bill in order.
          items: [first reading, second reading, committee stage, third reading, Royal Assent]
      - id: elections
        name: elections and voting
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Voting lets a group reach a decision or choose representatives, with each voter having an equal say.
          - Elections involve candidates setting out their ideas, a secret ballot and a count that follows agreed rules.
          - Different voting systems turn votes into results in different ways, which affects who is represented.
        terms: >-
          election, general election, local election, by-election, by election, mock election, vote, voting, voter, polling station, polling
          day, polling booth, poll card, ballot, ballot box, ballot paper, postal vote, voter id, electoral register, electoral roll,
          constituency, manifesto, hustings, canvassing, first past the post, fptp, proportional representation, referendum, exit poll,
          opinion poll, turnout, hung parliament, returning officer, votes at 16, political party, labour party, conservative party, tory,
          lib dem, green party, reform uk, snp, plaid cymru, marginal seat, leaflets from the parties, party policies, booth, put my cross
        weak: >-
          candidate, majority, party, seat, poll, leaflet, elected, labour, conservative
        order:
          prompt: Put the steps of voting in person in order.
          items: [register to vote, go to the polling station, collect a ballot paper, mark the paper, put it in the ballot box]
      - id: government
        name: government and the monarchy
        stages: [ks2, ks3, ks4]
        involves:
          - Government involves ministers setting policy and departments carrying it out, within limits set by the law.
          - In the United Kingdom the monarch is head of state, while elected politicians make political decisions.
          - Power is shared between several institutions, including the devolved governments of Scotland, Wales and Northern Ireland.
        terms: >-
          government, prime minister, downing street, number 10, cabinet minister, shadow cabinet, reshuffle, home secretary, foreign
          secretary, secretary of state, civil service, civil servant, whitehall, constitution, uncodified, constitutional monarchy, head of
          state, role of the king, king's speech, state opening, abolish the monarchy, separation of powers, checks and balances,
          parliamentary sovereignty, devolution, devolved, senedd, holyrood, scottish parliament, stormont, first minister, msp, coalition,
          leader of the opposition, reserved powers, scottish independence, starmer, sunak, who runs the country
        weak: >-
          minister, cabinet, monarchy, executive, royal family, king charles, coronation, politician
        pairs:
          prompt: Match each body to the city where it meets.
          items: [[UK Parliament, London], [Scottish Parliament, Edinburgh], [Senedd, Cardiff], [Northern Ireland Assembly, Belfast]]
      - id: democracy
        name: democracy and other systems
        stages: [ks2, ks3, ks4]
        involves:
          - Comparing systems of government involves asking who holds power, how they gained it and what limits it.
          - Democracy rests on free elections, open debate and the ability to remove leaders without violence.
          - Political ideas differ over how much the state should do and how freedom and equality are balanced.
        terms: >-
          democracy, democratic, undemocratic, direct democracy, representative democracy, liberal democracy, dictatorship, authoritarian,
          autocracy, one party state, theocracy, oligarchy, absolute monarchy, anarchy, types of government, systems of government, left
          wing, right wing, left and right wing, political spectrum, political compass, ideology, liberalism, conservatism, libertarian,
          populism, electoral college, us election, us congress, presidential, republicans and democrats, citizens assembly, free and fair,
          accountability, micronation, own country
        weak: >-
          dictator, president, republic, socialism, capitalism, communism, regime, senate, corruption, power
        pairs:
          prompt: Match each system to who holds power.
          items:
            [
              [democracy, the people through voting],
              [absolute monarchy, a king or queen alone],
              [theocracy, religious leaders],
              [military junta, army officers]
            ]
      - id: local-government
        name: local councils and services
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Local councils run services such as libraries, parks and waste collection, and answer to local voters.
          - Residents can influence local decisions by reporting problems, answering consultations and contacting their councillors.
          - Providing public services involves deciding what an area needs most and how to pay for it.
        terms: >-
          council, local council, councillor, parish council, town council, county council, borough council, city council, council meeting,
          council chamber, town hall, guildhall, civic centre, mayor, lord mayor, metro mayor, local government, local services, public
          services, council tax, planning application, planning permission, planning notice, public consultation, residents association,
          fixmystreet, fix my street, pothole, fly tipping, bin collection, library closure, youth council, ward councillor, neighbourhood
          plan, street lighting
        weak: >-
          consultation, resident, ward, local authority, services, reported
  - name: Law and justice
    topics:
      - id: rules-laws
        name: rules and laws
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Rules and laws protect people, settle disputes and set out what everyone can expect of each other.
          - Judging whether a rule is fair involves asking why it exists and whom it affects.
          - The rule of law means that the same laws apply to everyone, including those in power.
        terms: >-
          rule of law, rules and laws, why we have rules, why we have laws, house rules, family rules, group rules, ground rules, against
          the law, breaking the law, illegal, legal age, age of criminal responsibility, civil law, criminal law, common law, statute,
          bylaw, byelaw, legal system, legal rights, lawful, law abiding, speed limit, parking fine, trespass, right to roam, countryside
          code, shoplifting, vandalism, antisocial behaviour, anti social behaviour, fair rules, code of conduct, big legal lesson, rules
          are fair, should be allowed
        weak: >-
          law, rules, legal, fair, unfair, stealing, consequences, banned, fined
      - id: courts
        name: courts and justice
        stages: [ks2, ks3, ks4]
        involves:
          - Courts hear evidence from both sides before deciding a case according to the law.
          - A fair trial depends on an independent judge and on treating the accused as innocent until proved guilty.
          - Sentences have several aims, including punishment, protecting the public and helping offenders to change.
        terms: >-
          crown court, magistrate, magistrates court, supreme court, county court, youth court, court case, courtroom, old bailey, royal
          courts of justice, mock trial, jury, juror, jury service, jury duty, barrister, solicitor, lawyer, defendant, prosecution, cross
          examination, verdict, not guilty, innocent until proven guilty, reasonable doubt, sentencing, community sentence, probation,
          parole, rehabilitation, reoffending, restorative justice, legal aid, tribunal, judiciary, justice system, justice museum,
          miscarriage of justice, small claims, public gallery, sentence for
        weak: >-
          court, judge, trial, guilty, witness, prison, justice, appeal, offender, punishment
        pairs:
          prompt: Match each person in court to their role.
          items:
            [
              [judge, passes sentence],
              [juror, helps decide the verdict],
              [defendant, is accused of the crime],
              [prosecutor, presents the case against the accused]
            ]
      - id: policing
        name: the police and crime
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - The police keep order, protect the public and investigate crime, using powers that are limited by law.
          - Crime affects victims and whole communities, and preventing it depends partly on help from the public.
          - People who deal with the police have rights, and officers must account for how they act.
        terms: >-
          police, police officer, policeman, policewoman, police station, pcso, community support officer, special constable, police cadets,
          mini police, police open day, police powers, stop and search, arrest, under arrest, police caution, custody, right to silence,
          crime commissioner, neighbourhood watch, crimestoppers, crime prevention, reporting a crime, crime rate, crime statistics, victim
          support, criminal record, youth offending, hate crime, burglary, policing, causes of crime, crown prosecution service, witness
          statement
        weak: >-
          crime, criminal, officer, victim, suspect, theft, handcuffs
      - id: rights
        name: human rights
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Human rights are basic freedoms and protections that belong to every person, including every child.
          - Rights come with responsibilities, and sometimes one person's rights must be balanced against those of another.
          - National laws and international agreements set out rights and give ways to challenge their abuse.
        terms: >-
          human rights, children's rights, rights of the child, uncrc, universal declaration, udhr, human rights act, echr, european
          convention, rights and responsibilities, civil liberties, individual liberty, freedom of speech, free speech, freedom of
          expression, right to education, right to protest, right to privacy, right to play, fair trial, amnesty, amnesty international,
          write for rights, unicef, children's commissioner, malala, we are all born free, political prisoner, modern slavery, child labour,
          sweatshop, surveillance, animal rights, rights respecting
        weak: >-
          rights, freedom, liberty, magna carta, charter, dignity, cctv
      - id: equality
        name: equality and diversity in society
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - The United Kingdom is home to many national, regional, religious and ethnic identities that share public life.
          - Equality law protects people from unfair treatment because of characteristics such as race, sex or disability.
          - Living in a diverse society involves mutual respect and noticing barriers that keep some people out.
        terms: >-
          equality, equality act, protected characteristics, discrimination, equal rights, equal pay, gender pay gap, equal opportunities,
          racism, anti racism, black lives matter, show racism the red card, multicultural, multiculturalism, community cohesion, mutual
          respect, national identity, british identity, being british, multiple identities, refugee, refugee week, asylum, asylum seeker,
          immigration debate, city of sanctuary, boy at the back of the class, accessibility, step free access, disability rights,
          international women's day, feminism, social mobility, stephen lawrence day
        weak: >-
          diversity, inequality, immigration, tolerance, prejudice, minority, integration, poverty
  - name: Taking part
    topics:
      - id: volunteering
        name: volunteering and community life
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Volunteering involves giving time and effort, without pay, to meet a need in the community.
          - Communities depend on people looking out for their neighbours and caring for the places they share.
          - Joining a community activity shows how small contributions from many people add up to a shared result.
        terms: >-
          volunteer, volunteering, voluntary, community, community project, community garden, community centre, community fridge, community
          service, community impact, food bank, foodbank, trussell, soup kitchen, homeless shelter, homelessness, litter pick, litter
          picking, litterpick, beach clean, spring clean campaign, keep britain tidy, care home, old people's home, befriending, elderly
          neighbour, helping neighbours, marshal, marshalling, young leader, dofe volunteering, social action, iwill, village hall, animal
          shelter, remembrance parade, warm space, good deed, helped at, helping out at, rubbish picked, elderly, gave up his saturday, tins
          for
        weak: >-
          neighbour, litter, residents, helped out, homeless, scouts, guides, cubs, brownies, local, helped
      - id: charity
        name: charities and fundraising
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Charities raise money and awareness to meet needs, and rely on the support of the public.
          - Supporting a cause involves finding out what is needed and deciding how best to contribute.
          - Giving and fundraising raise questions about who needs help and how donations are put to use.
        terms: >-
          charity, fundraising, fundraise, fundraiser, raise money, raised money, raising money, donate, donation, sponsored, sponsor form,
          justgiving, gofundme, good cause, in aid of, bake sale, cake sale, coffee morning, tombola, raffle, collection tin, children in
          need, pudsey, comic relief, red nose day, sport relief, poppy appeal, shoebox appeal, reverse advent, oxfam, save the children,
          wateraid, macmillan, barnardo's, rspca, little princess trust, toilet twinning, gift aid, non profit, sponsorship, raised for,
          gave away
        weak: >-
          sponsor, appeal, cause, raised, proceeds, giving
      - id: campaigning
        name: campaigning and having a say
        stages: [ks2, ks3, ks4]
        involves:
          - Campaigning involves researching an issue, gathering support and putting a case to those who can act.
          - Petitions, letters and peaceful protest are among the lawful ways in which people seek change.
          - Having a say on public questions means giving reasons, using evidence and answering other points of view.
        terms: >-
          campaign, campaigning, campaigner, petition, e-petition, change.org, protest, placard, protest march, demonstration march,
          activist, activism, pressure group, interest group, lobbying, lobby, boycott, direct action, civil disobedience, raise awareness,
          raising awareness, wrote to our mp, letter to mp, write to them, open letter, youth parliament, make your mark, youth forum, youth
          voice, climate strike, greta thunberg, marcus rashford campaign, greenpeace, extinction rebellion, active citizenship, citizenship
          action, advocacy, signatures
        weak: >-
          debate, march, rally, banner, motion, slogan, have a say
      - id: media
        name: news and the media
        stages: [ks2, ks3, ks4]
        involves:
          - Following the news involves separating fact from opinion and asking where each piece of information comes from.
          - A free press informs the public and questions those in power, within rules on accuracy and privacy.
          - Reports of the same event can differ, so comparing sources gives a fuller picture of current affairs.
        terms: >-
          newsround, first news, week junior, current affairs, current events, in the news, watched the news, news story, bbc news, question
          time, newsnight, topical talk, newswise, fake news, misinformation, disinformation, fact check, fact checking, full fact, bbc
          verify, media bias, media literacy, free press, press freedom, freedom of the press, press regulation, ipso, ofcom, leveson,
          impartiality, licence fee, media ownership, investigative journalism, public interest, censorship, libel, tabloid, broadsheet,
          echo chamber, public opinion, biased, propaganda today
        weak: >-
          news, newspaper, headline, journalist, bias, media, press
      - id: environment
        name: responsibility for the environment
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Responsibility for the environment involves seeing how everyday choices affect other people and shared places.
          - Individuals, businesses and governments each have a part to play in cutting waste and protecting nature.
          - Acting on an environmental problem means finding its causes and choosing changes that can be kept up.
        terms: >-
          eco warrior, eco club, eco council, eco pledge, eco schools, green pledge, earth day, earth hour, plastic free, single use
          plastic, zero waste, refill shop, reduce reuse recycle, sorting recycling, sorting the recycling, recycling centre, terracycle,
          clothes swap, toy swap, fast fashion, ethical shopping, ethical consumer, fairtrade fortnight, palm oil free, saving energy,
          saving water, green blue peter badge, surfers against sewage, kids against plastic, big plastic count, community tree planting,
          net zero policy, climate justice, global citizen
        weak: >-
          recycling, environment, sustainable, fairtrade, carbon footprint, waste, eco, reuse
  - name: The economy and the wider world
    topics:
      - id: public-money
        name: tax and public spending
        stages: [ks3, ks4]
        involves:
          - Taxes on income, spending and business pay for shared services such as health care, schools and roads.
          - Public money is limited, so governments must choose between competing needs and explain their choices.
          - Decisions about tax, borrowing and spending affect prices, jobs and the support that people can receive.
        terms: >-
          tax, taxes, taxation, taxpayer, income tax, national insurance, hmrc, corporation tax, inheritance tax, sugar tax, public
          spending, public money, government spending, chancellor, treasury, autumn budget, budget day, spring statement, national debt,
          deficit, austerity, welfare, benefits system, universal credit, state pension, nhs funding, public sector, private sector,
          privatisation, nationalisation, bank of england, inflation, cost of living, recession, economics, the economy, universal basic
          income
        weak: >-
          budget, vat, nhs, benefits, economy, funding, pension
        pairs:
          prompt: Match each tax to what it is charged on.
          items: [[income tax, personal earnings], [VAT, most goods and services], [council tax, homes], [corporation tax, company profits]]
      - id: consumers-workers
        name: money, consumers and workers
        stages: [ks3, ks4]
        involves:
          - Managing money as a citizen involves understanding credit, savings and insurance, and the risks attached to each.
          - Consumers and workers have legal rights, and there are set ways to complain when these are ignored.
          - Contracts set out what each side must do, whether in buying goods, borrowing or taking a job.
        terms: >-
          consumer rights, consumer rights act, faulty goods, refund rights, warranty, trading standards, citizens advice, ombudsman, small
          print, terms and conditions, martin lewis, money saving expert, credit score, credit card, payday loan, buy now pay later, klarna,
          overdraft, debt, mortgage, insurance, student loan, tenancy, tenant rights, payslip, minimum wage, living wage, zero hours,
          employment rights, workers rights, employment law, trade union, picket line, on strike, industrial action, acas, gig economy
        weak: >-
          refund, contract, loan, credit, union, strike, consumer, employer, complaint, rent
        pairs:
          prompt: Match each money word to its meaning.
          items: [[debt, money that is owed], [refund, money given back for a purchase], [wage, money paid for work], [premium, the price of insurance]]
      - id: international
        name: the United Kingdom and the wider world
        stages: [ks3, ks4]
        involves:
          - Countries work together through international organisations and agreements on peace, trade, health and human rights.
          - International questions involve balancing the interests of one country against its responsibilities towards others.
          - Diplomacy, aid and international law are among the ways in which countries respond to conflict and crisis.
        terms: >-
          united nations, model un, model united nations, mun, security council, general assembly, peacekeeping, nato, commonwealth,
          european union, brexit, council of europe, world health organisation, world trade organisation, g7, g20, cop summit, international
          law, humanitarian law, geneva convention, international criminal court, war crimes, foreign aid, overseas aid, humanitarian aid,
          foreign policy, diplomacy, diplomat, ambassador, embassy, sanctions, ceasefire, peace talks, ngo, global goals, sustainable
          development goals, soft power, international relations
        weak: >-
          un, eu, veto, treaty, aid, delegate, resolution, ukraine, gaza, conflict
        pairs:
          prompt: Match each organisation to its main concern.
          items: [[NATO, shared defence], [WHO, health], [WTO, trade rules], [UNICEF, children's welfare]]
