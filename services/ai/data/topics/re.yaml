# Model-written.
subject: re
strands:
  - name: Religious education
    topics:
      - id: general
        name: religions and worldviews
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Religious education looks at what people believe and how those beliefs shape the way they live.
          - Studying religions and worldviews involves their stories, practices and symbols, and the variety within each tradition.
          - Comparing beliefs shows what different communities share and where their answers to life's questions differ.
        terms: >-
          religious education, religious studies, religion, religious, world religions, re lesson, re workbook, gcse rs, rs paper, rs
          revision, rve, rme, worldview, interfaith, multi faith, place of worship, holy book, sacred text, theology, truetube, my life my
          religion, monotheism, polytheism, abrahamic, baha'i, jain, zoroastrian, shinto, rastafari, faiths, different religions, different
          faiths, religious festival, religious symbols, places of worship, religious education workbook, re today, natre, faith trail,
          belief system, comparative religion, taoism, confucianism, gods and goddesses, believers, divine, blessing, devotee, worshipper,
          offerings, goddess, almighty, creator god, sacred place, holy day, holy man, holy water, prayer beads, head covering, religious
          dress, faith community, believes that, afterlife beliefs, vows, monastic, meditate, headscarf, skullcap
        weak: >-
          faith, belief, worship, sacred, holy, god, pray, prayer, rs, spiritual, believe, festival, celebrate
        pairs:
          prompt: "Match each religion to its place of worship."
          items: [["Christianity", "church"], ["Islam", "mosque"], ["Judaism", "synagogue"], ["Sikhism", "gurdwara"], ["Hinduism", "mandir"]]
  - name: Christianity
    topics:
      - id: bible-stories
        name: Bible stories
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Stories from the Bible tell of people's relationship with God and carry meaning for believers today.
          - Reading a Bible story involves following what happens and considering what it teaches those who value it.
          - The Bible is a collection of books that includes narrative, law, poetry, prophecy and letters.
        terms: >-
          bible, bible story, old testament, genesis, exodus, noah's ark, adam and eve, garden of eden, david and goliath, jonah and the
          whale, lions den, moses, burning bush, ten plagues, coat of many colours, tower of babel, abraham and sarah, cain and abel, king
          solomon, psalm, memory verse, scripture, veggietales, ten commandments, creation story, book of ruth, children's bible, bible
          study, bible reading, bible verse, bible club, devotions, noah and the flood, jericho, samson, elijah, bulrushes, jacob and esau,
          israelites, promised land, bibleproject, superbook, noah, jonah, goliath, abraham, isaac, joseph's coat, daniel and, esther,
          job's, commandments, garden of
        weak: >-
          ark, prophet, covenant, verse, proverbs
        pairs:
          prompt: "Match each person to their story."
          items: [["Noah", "the ark"], ["David", "Goliath"], ["Daniel", "the lions' den"], ["Jonah", "the great fish"]]
      - id: jesus
        name: the life and teaching of Jesus
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - The Gospels describe the life of Jesus, including his teaching, his followers and accounts of miracles.
          - Parables are short stories that Jesus told to teach about God and how to treat others.
          - Christians look to the words and actions of Jesus as a guide to how they should live.
        terms: >-
          jesus, parable, good samaritan, prodigal son, lost sheep, loaves and fishes, feeding the 5000, feeding of the five thousand, water
          into wine, sermon on the mount, beatitudes, disciple, apostle, zacchaeus, lazarus, john the baptist, new testament, mark's gospel,
          pharisee, kingdom of god, love your neighbour, wise and foolish builders, calming the storm, gospel of luke, gospel of john,
          gospel of matthew, teachings of jesus, miracles of jesus, walking on water, sheep and the goats, the sower, widow's mite, fishers
          of men, mary magdalene, transfiguration, messiah, nazareth, turn the other cheek, forgiveness of sins, st paul, st peter
        weak: >-
          gospel, miracle, galilee, forgiveness
        pairs:
          prompt: "Match each parable to its subject."
          items:
            [
              ["the Good Samaritan", "helping a stranger"],
              ["the Prodigal Son", "a father's welcome"],
              ["the Lost Sheep", "a shepherd's search"],
              ["the Sower", "seed on different soils"]
            ]
      - id: christian-worship
        name: Christian belief and worship
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Christian worship includes prayer, readings and music, and takes different forms in different kinds of church.
          - Church buildings, symbols and ceremonies express what Christians believe about God and about their community.
          - Studying Christianity involves its central beliefs and how they are put into practice in everyday life.
        terms: >-
          christian, christianity, sunday school, messy church, church service, vicar, priest, bishop, pope, holy communion, eucharist,
          sacrament, lord's prayer, holy spirit, holy trinity, incarnation, salvation, atonement, catholic, anglican, methodist, baptist,
          quaker, denomination, catechism, rosary, altar, pulpit, lectern, sermon, harvest festival, pentecost, nicene creed, evangelism,
          liturgy, evensong, our father, hail mary, apostles creed, altar server, junior church, godly play, salvation army, orthodox
          church, church of england, fruits of the spirit, bread and wine, patron saint, christ, nun, font and altar, mass on sunday,
          congregation, minister at, pastor, curate, deacon, parish, amen, grace before, creed, crucifix, pew, confession, confessional,
          absolution, communion wafer, incense, vestments, chaplain, sunday service
        weak: >-
          church, cathedral, chapel, font, saint, hymn, mass, cross, trinity, stained glass, grace, candle
        pairs:
          prompt: "Match each part of a church to its use."
          items: [["font", "baptism"], ["pulpit", "preaching"], ["altar", "Holy Communion"], ["pew", "sitting"]]
      - id: christmas
        name: Advent and Christmas
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Christmas is the Christian celebration of the birth of Jesus, prepared for during the weeks of Advent.
          - The nativity story and its symbols express the Christian belief that God came to live among people.
          - Studying Christmas involves the Gospel accounts and the customs through which Christians remember them each year.
        terms: >-
          nativity, christmas story, baby jesus, mary and joseph, bethlehem, manger, three wise men, three kings, magi, frankincense, myrrh,
          angel gabriel, annunciation, advent wreath, advent candle, christingle, crib service, epiphany, jesse tree, king herod, midnight
          mass, candlemas, st nicholas, birth of jesus, jesus was born, nativity scene, nativity story, no room at the inn, innkeeper, star
          of bethlehem, shepherds and angels, virgin mary, holy family, first christmas, meaning of christmas, nine lessons, las posadas,
          wise men
        weak: >-
          christmas, advent, shepherd, angel, carol service, stable
        order:
          prompt: "Put the nativity story in order."
          items: ["an angel visits Mary", "the journey to Bethlehem", "Jesus is born", "the shepherds visit"]
      - id: easter
        name: Lent and Easter
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Easter is the festival at which Christians remember the death of Jesus and celebrate his resurrection.
          - Lent and Holy Week lead up to Easter with prayer, fasting and the retelling of Gospel events.
          - The symbols and customs of Easter express Christian beliefs about sacrifice, forgiveness and new life.
        terms: >-
          easter story, holy week, palm sunday, maundy thursday, good friday, ash wednesday, shrove tuesday, last supper, crucifixion,
          crucified, resurrection, empty tomb, stations of the cross, gethsemane, judas, pontius pilate, easter garden, palm cross,
          ascension, paschal candle, passion play, giving up for lent, easter sunday, easter vigil, meaning of easter, crown of thorns,
          calvary, golgotha, doubting thomas, emmaus, risen christ, jesus died, resurrection eggs, washing of the feet, thirty pieces of
          silver, lenten, risen
        weak: >-
          easter, lent, hot cross bun
        order:
          prompt: "Put these days in order, starting with Ash Wednesday."
          items: ["Ash Wednesday", "Palm Sunday", "Maundy Thursday", "Good Friday", "Easter Sunday"]
  - name: World religions
    topics:
      - id: islam
        name: Islam
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Islam teaches belief in one God and takes guidance from the Qur'an and the Prophet Muhammad.
          - The Five Pillars shape Muslim life through declaring faith, prayer, giving, fasting and pilgrimage to Makkah.
          - Studying Islam involves its beliefs and how Muslims practise them at home and at the mosque.
        terms: >-
          islam, muslim, mosque, masjid, quran, qur'an, koran, allah, prophet muhammad, five pillars, shahadah, salah, salat, zakat, wudu,
          imam, minaret, mihrab, qibla, prayer mat, call to prayer, adhan, hijab, halal, surah, hadith, sunnah, seerah, madrasah, tawhid,
          sunni, shia, jummah, dua, 99 names, hifz, ummah, islamic studies, tajweed, juz amma, bismillah, fajr, dhuhr, maghrib, khutbah,
          muezzin, hijrah, akhirah, risalah, jibril, qaida, ayah, sahaba, mohammed, muhammad, ibrahim, dhikr, tasbih
        weak: >-
          islamic, prophet, crescent
        pairs:
          prompt: "Match each pillar to its meaning."
          items: [["Shahadah", "declaring faith"], ["Salah", "prayer"], ["Zakah", "giving"], ["Sawm", "fasting"], ["Hajj", "pilgrimage"]]
      - id: ramadan-and-eid
        name: Ramadan and Eid
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Ramadan is the month in which many Muslims fast from dawn to sunset, pray and give to others.
          - The two festivals of Eid bring Muslim families together for prayer, shared meals and charity.
          - Studying the Islamic year involves what each observance remembers and how it is kept by Muslims.
        terms: >-
          ramadan, ramadhan, eid, eid al fitr, eid ul adha, eid al adha, eid mubarak, iftar, suhoor, sehri, sawm, taraweeh, laylat al qadr,
          night of power, qurbani, ashura, sadaqah, breaking the fast, moon sighting, ramadan calendar, ramadan lantern, ramadan kareem,
          ramadan moon, eid prayers, eid card, eidi, eid ul fitr, first fast, half day fast, roza, zakat al fitr, fitrana, dhul hijjah, day
          of arafah, muharram, mawlid, itikaf
        weak: >-
          fasting, dates, good deeds
        pairs:
          prompt: "Match each word to its meaning."
          items:
            [
              ["Ramadan", "the month of fasting"],
              ["suhoor", "the meal before dawn"],
              ["iftar", "the meal at sunset"],
              ["Eid al-Fitr", "the festival after the fast"]
            ]
      - id: judaism
        name: Judaism
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Judaism centres on one God, the Torah and the covenant between God and the Jewish people.
          - Jewish practice includes keeping Shabbat, following food laws and gathering for prayer in the synagogue.
          - Studying Judaism involves its teachings and the varied ways in which families and communities live by them.
        terms: >-
          judaism, jewish, synagogue, shul, torah, rabbi, shabbat, sabbath, challah, havdalah, kiddush, kosher, kashrut, kippah, tallit,
          tefillin, mezuzah, shema, star of david, ner tamid, bimah, yad, talmud, tenakh, mitzvot, tikkun olam, cheder, shabbos, torah
          scroll, parsha, siddur, tzedakah, tzitzit, yarmulke, minyan, shekhinah, pikuach nefesh, reform judaism, hashem, aron hakodesh,
          kabbalat
        weak: >-
          scroll, jews, orthodox
        pairs:
          prompt: "Match each word to its meaning."
          items: [["Torah", "the holy scroll"], ["rabbi", "a teacher"], ["Shabbat", "the day of rest"], ["kippah", "a head covering"]]
      - id: jewish-festivals
        name: Jewish festivals
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Jewish festivals recall events in the people's story through special foods, prayers and customs at home.
          - The Jewish year includes times of celebration and of reflection, each with its own symbols.
          - Studying a Jewish festival involves the story behind it and the way in which it is kept today.
        terms: >-
          hanukkah, chanukah, hanukah, menorah, hanukkiah, dreidel, latkes, maccabees, passover, pesach, seder, matzah, haggadah, charoset,
          afikomen, purim, hamantaschen, queen esther, rosh hashanah, shofar, yom kippur, sukkot, sukkah, shavuot, simchat torah, tu
          bishvat, chanukiah, shamash, sufganiyot, seder plate, matzo, chametz, four questions, megillah, haman, mordechai, lulav, etrog,
          tashlich, jewish new year, day of atonement
        weak: >-
          apples and honey, gelt
        pairs:
          prompt: "Match each festival to its custom."
          items:
            [
              ["Hanukkah", "lighting candles for eight nights"],
              ["Passover", "the Seder meal"],
              ["Sukkot", "building a shelter"],
              ["Purim", "reading Esther's story"]
            ]
      - id: hinduism
        name: Hinduism
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Hindu traditions honour the divine in many forms, through worship at home and in the mandir.
          - Ideas such as dharma, karma and rebirth shape how many Hindus understand life and their duties.
          - Studying Hinduism involves its deities, stories and symbols, and the variety of ways in which it is practised.
        terms: >-
          hindu, hinduism, mandir, puja, aarti, arti, murti, brahman, brahma, vishnu, shiva, ganesh, ganesha, krishna, lakshmi, saraswati,
          durga, trimurti, atman, moksha, samsara, bhagavad gita, vedas, mahabharata, aum, prasad, ahimsa, neasden temple, sanatan, hindu
          temple, hindu gods, parvati, kali, arjuna, upanishads, gayatri mantra, shloka, bhajan, darshan, tilak, hare krishna
        weak: >-
          karma, dharma, reincarnation, temple, shrine, deity, om
        pairs:
          prompt: "Match each deity to a description."
          items:
            [
              ["Ganesha", "remover of obstacles"],
              ["Lakshmi", "goddess of wealth"],
              ["Saraswati", "goddess of learning"],
              ["Vishnu", "the preserver"]
            ]
      - id: hindu-festivals
        name: Diwali and other Hindu festivals
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Hindu festivals retell sacred stories through light, colour, food and worship shared with family and community.
          - Celebrations such as Diwali and Holi express the theme of good overcoming evil in different ways.
          - Studying a festival involves its story, its customs and what these mean to the people who keep it.
        terms: >-
          diwali, divali, deepavali, diya, diva lamp, rama and sita, ravana, hanuman, ramayana, holi, holika, prahlad, navratri, dussehra,
          raksha bandhan, rakhi, janmashtami, ganesh chaturthi, festival of lights, pongal, diwali story, diwali lamp, diwali lights, divas,
          rangoli pattern, lakshmi puja, lord rama, ayodhya, festival of colours, holi powder, gulal, durga puja, shivaratri, ganpati, onam,
          annakut, rath yatra
        weak: >-
          rangoli, garba, mehndi
        pairs:
          prompt: "Match each festival to its custom."
          items:
            [
              ["Diwali", "lighting lamps"],
              ["Holi", "throwing coloured powder"],
              ["Raksha Bandhan", "tying a bracelet"],
              ["Navratri", "nine nights of worship"]
            ]
      - id: sikhism
        name: Sikhism
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Sikhs believe in one God and follow the teachings of the Gurus on equality, honesty and service.
          - The gurdwara houses the Guru Granth Sahib and offers a shared meal to everyone who comes.
          - Studying Sikhism involves the lives of the Gurus, the Khalsa and the symbols of Sikh identity.
        terms: >-
          sikh, sikhism, sikhi, gurdwara, guru nanak, guru gobind singh, guru granth sahib, langar, five ks, 5 ks, khalsa, kesh, kangha,
          kirpan, kachera, khanda, ik onkar, mool mantar, waheguru, vaisakhi, baisakhi, sewa, seva, golden temple, nagar kirtan, bandi
          chhor, gurpurab, nishan sahib, granthi, panj pyare, amritdhari, japji, ardas, kirtan, karah prasad, chauri, rumalla, harmandir
          sahib, ten gurus, patka, dastar
        weak: >-
          guru, turban, kara, amritsar
        pairs:
          prompt: "Match each of the five Ks to its meaning."
          items: [["kesh", "uncut hair"], ["kangha", "comb"], ["kara", "steel bracelet"], ["kirpan", "small sword"], ["kachera", "cotton shorts"]]
      - id: buddhism
        name: Buddhism
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Buddhism follows the Buddha's teaching on the causes of suffering and the path that leads beyond it.
          - Buddhist practice includes meditation, kindness towards living things and reflection on the way everything changes.
          - Studying Buddhism involves the life of Siddhartha Gautama and how his teachings guide communities today.
        terms: >-
          buddha, buddhism, buddhist, siddhartha, four noble truths, eightfold path, nirvana, nibbana, dukkha, anicca, five precepts,
          sangha, dhamma, bodhi tree, bodhisattva, wesak, vesak, dalai lama, stupa, vihara, prayer wheel, prayer flags, jataka, theravada,
          mahayana, three jewels, metta, samye ling, four sights, middle way, anatta, karuna, tripitaka, triratna, parinirvana, kisa gotami,
          alms bowl, peace pagoda, buddhist centre, sand mandala
        weak: >-
          enlightenment, meditation, monk, mandala, lotus, zen, impermanence
        pairs:
          prompt: "Match each word to its meaning."
          items: [["Buddha", "the awakened one"], ["Dhamma", "the teaching"], ["Sangha", "the community"], ["dukkha", "suffering"]]
  - name: Belief and life
    topics:
      - id: rites-of-passage
        name: ceremonies and pilgrimage
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Religious ceremonies and journeys mark important moments in life and express belonging to a community.
          - Rites of passage and pilgrimages use special words, places and actions to show what people believe.
          - Comparing how traditions mark commitment reveals shared concerns as well as customs particular to each faith.
        terms: >-
          baptism, baptise, christening, godparent, first communion, bar mitzvah, bat mitzvah, aqiqah, naming ceremony, rite of passage,
          nikah, chuppah, wedding vows, funeral rites, sacred thread, amrit ceremony, pilgrimage, hajj, umrah, mecca, makkah, kaaba,
          lourdes, walsingham, varanasi, western wall, kumbh mela, baptised, christened, believer's baptism, confirmation class, first holy
          communion, brit milah, namakarana, anand karaj, ketubah, sitting shiva, ihram, tawaf, zamzam, camino, iona
        weak: >-
          wedding, funeral, confirmation, pilgrim, ceremony, ritual, jerusalem
        pairs:
          prompt: "Match each ceremony to its religion."
          items: [["baptism", "Christianity"], ["bar mitzvah", "Judaism"], ["aqiqah", "Islam"], ["Amrit Sanskar", "Sikhism"]]
      - id: big-questions
        name: big questions and non-religious worldviews
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Questions about God, suffering and the meaning of life are answered differently by religious and non-religious people.
          - Philosophical discussion involves giving reasons for a view and considering why others might see things differently.
          - Worldviews such as humanism look to reason and human experience when deciding what is true and good.
        terms: >-
          humanism, humanist, atheist, atheism, agnostic, theist, existence of god, is god real, believe in god, afterlife, life after
          death, heaven and hell, problem of evil, design argument, first cause, paley, aquinas, theodicy, omnipotent, omniscient,
          benevolent, meaning of life, free will, philosophy, p4c, secular, pagan, creation myths, who made god, does god exist, what
          happens when you die, non religious, purgatory, cosmological argument, teleological, pascal's wager, religious experience,
          reincarnated, omnibenevolent, philosopher, happy human, why god, good god, god exists, believes in, after we die, why are we here,
          suffering and, philosophical
        weak: >-
          heaven, soul, suffering, big question, plato, evil
        pairs:
          prompt: "Match each word to its meaning."
          items:
            [
              ["theist", "believes in God"],
              ["atheist", "believes there is no God"],
              ["agnostic", "holds that it is not known"],
              ["pilgrim", "travels to a holy place"]
            ]
      - id: ethics
        name: religion and ethics
        stages: [ks2, ks3, ks4]
        involves:
          - Ethics asks how people decide what is right and wrong, and which teachings or principles guide them.
          - Moral questions are examined by comparing religious and non-religious views and the reasons given for each.
          - Beliefs about the value of life influence attitudes to conflict, justice, wealth and the natural world.
        terms: >-
          ethics, ethical dilemma, moral dilemma, morality, golden rule, sanctity of life, euthanasia, just war, pacifism, holy war,
          utilitarianism, situation ethics, natural law, trolley problem, stewardship, dominion, agape, peace and conflict, religion and
          life, kant, religious views, reconciliation, moral philosophy, ethical, virtue ethics, categorical imperative, bentham, absolute
          morality, relative morality, medical ethics, christian attitudes, muslim attitudes, religious teachings, good and evil, seven
          deadly sins, tithing, morally
        weak: >-
          moral, right and wrong, conscience, sin, abortion, death penalty, compassion, dilemma
        pairs:
          prompt: "Match each term to its meaning."
          items:
            [
              ["pacifism", "refusing to use violence"],
              ["stewardship", "caring for the world"],
              ["conscience", "an inner sense of right and wrong"],
              ["reconciliation", "mending a relationship"]
            ]
