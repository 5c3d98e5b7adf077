# Model-written.
subject: languages
strands:
  - name: Languages studied
    topics:
      - id: general
        name: learning another language
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Learning another language involves listening, speaking, reading and writing, with frequent returns to familiar words.',
            A new language is built up from common words and phrases and the patterns that join them.,
            'Short, regular language practice helps vocabulary stick and makes unfamiliar sounds easier to recognise and say.'
          ]
        terms: foreign language, mfl, modern languages, second language, duolingo, duo lingo, duo streak, memrise, babbel, busuu, rosetta stone,
          linguascope, languagenut, language angels, italki, preply, muzzy, dinolingo, gus on the go, lingodeer, pimsleur, michel thomas,
          paul noble, language transfer, lingotot, native speaker, target language, phrasebook, phrase book, polyglot, linguistics olympiad,
          esperanto, language exchange, european day of languages, language app, language class, language club, language tutor, lingopie,
          mondly, little pim, languages online
        weak: language, streak, vocab, fluent, duo, anki, quizlet
      - id: french
        name: French
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Learning French involves building everyday vocabulary and getting used to its sounds, accents and silent letters.',
            French sentences depend on the gender of nouns and on verb endings that change with the subject.,
            Using French means combining familiar words and set phrases to understand others and be understood.
          ]
        terms: >-
          french, francais, français, bonjour, bonsoir, salut, au revoir, merci, s'il vous plait, s'il vous plaît, je m'appelle, ca va, ça
          va, je suis, j'ai, j'aime, je voudrais, j'habite, un deux trois, oui, bonne nuit, avoir, etre, être, aller, passe compose, passé
          composé, imparfait, boulangerie, le chat, le chien, rouge, bleu, vert, jaune, lundi, mardi, ma famille, il pleut, la jolie ronde,
          petit nicolas, petit prince, alliance francaise, delf, en francais, tres bien, fromage, pomme, quelle heure, mon frere, ma soeur,
          ma mere, mon pere, il y a, je joue, je vais, j'adore, je deteste, comment tu t'appelles, quel age, ou est, bon appetit, a bientot,
          il fait, quatre, cinq, vingt, est-ce que, francophone, parce que, bonjour madame, je, tu es, nous, vous, elle, c'est, les animaux,
          le petit, une, avec, dans, pour, beaucoup, aujourd'hui, demain, hier, mercredi, jeudi, vendredi, samedi, dimanche, janvier, deux,
          trois, huit, neuf, dix, douze, trente, noir, blanc, poisson, oiseau, cheval, lapin, maison, ecole, chambre, jardin, piscine,
          vacances, manger, boire, jouer, faire, regarder, ecouter, finir, prendre, pouvoir, vouloir, devoir, quel, pourquoi, combien,
          voila, d'accord, s'appelle, grand-mere, anniversaire, glace, chocolat chaud, en france, qu'est-ce, n'est, depuis, frenchy, frensh,
          frech, frence, frnch, frenh
        weak: >-
          france, le, la, les, brittany, croissant, baguette
        pairs:
          prompt: Match each French word to its meaning.
          items:
            - [chien, dog]
            - [pomme, apple]
            - [rouge, red]
            - [maison, house]
            - [merci, thank you]
        order:
          prompt: Put these French numbers in order, smallest first.
          items: [un, deux, trois, quatre, cinq]
      - id: spanish
        name: Spanish
        stages: [ks2, ks3, ks4]
        involves:
          [
            Learning Spanish involves linking its regular spelling to its sounds and building a store of everyday phrases.,
            'Spanish verbs change their endings to show who is acting, and adjectives agree with their nouns.',
            'Communicating in Spanish draws on familiar vocabulary, clear vowel sounds and simple patterns for questions and answers.'
          ]
        terms: >-
          spanish, espanol, español, hola, adios, adiós, gracias, por favor, buenos dias, buenos días, buenas noches, me llamo, como estas,
          cómo estás, que tal, me gusta, no me gusta, tengo, quiero, quisiera, vivo en, uno dos tres, ser and estar, estar, tener,
          preterite, perro, gato, rojo, azul, verde, amarillo, lunes, mi familia, hermano, hermana, abuela, helado, la cuenta, donde esta,
          muy bien, de nada, hace sol, rockalingua, salsa spanish, cuantos anos, agua, hasta luego, buenas tardes, lo siento, me encanta,
          porque, tambien, hablar, vamos, cuatro, cinco, amigo, mi casa, mi madre, mi padre, te gusta, senora, yo soy, soy, eres, somos,
          tiene, hay un, estoy, esta, los, las, el perro, una, por, para, pero, muy, mucho, hoy, manana, martes, miercoles, jueves, viernes,
          sabado, domingo, dos, tres, seis, siete, ocho, nueve, diez, veinte, blanco, naranja, caballo, casa, colegio, comida, comer, beber,
          vivir, jugar, hacer, querer, poder, gustar, ir a, voy, fui, donde, cuando, quien, familia, abuelo, cumpleanos, vacaciones, fiesta,
          senor, hispanic, castellano, spannish, spanich, spainish, spansh, spanis
        weak: spain, el, dora, si
        pairs:
          prompt: Match each Spanish word to its meaning.
          items:
            - [gato, cat]
            - [agua, water]
            - [azul, blue]
            - [libro, book]
            - [gracias, thank you]
        order:
          prompt: Put these Spanish numbers in order, smallest first.
          items: [uno, dos, tres, cuatro, cinco]
      - id: german
        name: German
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Learning German involves everyday vocabulary, three genders of noun and firm rules about where verbs go.',
            'German builds long words from shorter ones, and many of its common words resemble English ones.',
            Speaking and reading German depend on matching its spelling to its sounds and noticing word endings.
          ]
        terms: >-
          german language, german lesson, german tutor, german vocab, in german, learn german, german gcse, deutsch, guten tag, guten
          morgen, gute nacht, auf wiedersehen, tschuss, tschüss, danke, bitte, ich heisse, ich heiße, ich bin, ich habe, ich mag, ich
          mochte, wie geht's, eins zwei drei, der die das, umlaut, dative, hund, katze, meine familie, bruder, schwester, weil, haben, sein,
          goethe institut, nicos weg, sendung mit der maus, nein, sehr gut, entschuldigung, separable verb, ich wohne, ich spiele, ich esse,
          guten abend, wie alt, schule, meine mutter, mein vater, es gibt, wo ist, gern, ich komme aus, ich, du bist, wir, nicht, und, ist,
          das, ein, mein, kein, zwei, drei, vier, funf, sechs, sieben, acht, zehn, montag, freitag, blau, grun, gelb, schwarz, haus, essen,
          trinken, spielen, gehen, machen, fahren, wohnen, konnen, mussen, mochten, gibt, geburtstag, ferien, word order two, germen, jerman
        weak: german, germany, oma, opa, austria
        pairs:
          prompt: Match each German word to its meaning.
          items:
            - [Hund, dog]
            - [Buch, book]
            - [rot, red]
            - [Wasser, water]
            - [danke, thank you]
        order:
          prompt: Put these German numbers in order, smallest first.
          items: [eins, zwei, drei, vier, fünf]
      - id: celtic-languages
        name: Welsh, Gaelic and other Celtic languages
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'The Celtic languages have their own spelling patterns, and the first sound of a word can change.',
            'Learning a Celtic language involves everyday greetings, common sentence patterns and words often seen in place names.',
            'Welsh, Irish and Scottish Gaelic usually put the verb first, so sentences are built differently from English.'
          ]
        terms: welsh language, in welsh, welsh lesson, learn welsh, cymraeg, bore da, prynhawn da, nos da, diolch, croeso, shwmae, sut wyt ti, dw
          i'n hoffi, dw i, hwyl fawr, un dau tri, os gwelwch yn dda, s4c, cyw, urdd, say something in welsh, soft mutation, treiglad, araf,
          cylch, gaelic, gaidhlig, gaeilge, irish language, dia duit, failte, madainn mhath, ciamar a tha thu, tapadh leat, bbc alba,
          kernewek, manx, cornish language, clwb cymraeg, da iawn, ysgol, bendigedig, slainte, conas ata tu, go raibh maith agat,
          speakgaelic
        weak: welsh, irish, cornish, eisteddfod, nain, taid
        pairs:
          prompt: Match each Welsh phrase to its meaning.
          items:
            - [bore da, good morning]
            - [nos da, good night]
            - [diolch, thank you]
            - [croeso, welcome]
      - id: latin
        name: Latin and Ancient Greek
        stages: [ks2, ks3, ks4]
        involves:
          [
            Classical languages use word endings to show the job that each word does in a sentence.,
            'Translating an ancient language involves finding the verb, checking the endings and choosing natural English wording.',
            'Latin and Greek vocabulary lies behind many English words, especially in science, medicine and the law.'
          ]
        terms: latin, minimus, cambridge latin course, clc, caecilius, grumio, matella, metella, suburani, de romanis, ecce romani, lingua latina,
          amo amas amat, salve, salvete, declension, nominative, accusative, genitive, ablative, vocative, est in horto, puella, servus,
          canis, ancilla, principal parts, gerundive, ablative absolute, greek alphabet, classical greek, koine, alpha beta gamma, basil
          batrakhos, maximum classics, unseen translation, latin verbs, latin nouns, latin vocab, quintus, latin primer
        weak: classics, ancient greek, virgil, ovid, motto
        pairs:
          prompt: Match each Latin word to its meaning.
          items:
            - [canis, dog]
            - [aqua, water]
            - [mater, mother]
            - [puella, girl]
            - [via, road]
      - id: east-asian-languages
        name: Mandarin, Japanese and Korean
        stages: [ks2, ks3, ks4]
        involves:
          [
            'East Asian languages are written in scripts whose symbols stand for sounds, syllables or units of meaning.',
            'Learning a new script involves recognising each character, following its stroke order and saying it accurately.',
            Speaking an East Asian language calls for close listening to unfamiliar sounds and attention to polite forms.
          ]
        terms: mandarin, cantonese, chinese characters, in chinese, chinese lesson, pinyin, hanzi, ni hao, nihao, xie xie, zai jian, four tones,
          hsk, yct, stroke order, hellochinese, in japanese, learn japanese, japanese lesson, hiragana, katakana, kanji, romaji, konnichiwa,
          arigato, arigatou, sayonara, ohayo, ichi ni san, genki, jlpt, wanikani, hangul, in korean, learn korean, annyeong, annyeonghaseyo,
          kamsahamnida, yi er san, wo jiao, desu, itadakimasu, talk to me in korean, mandarin class
        weak: chinese, japanese, korean, tones, anime
        pairs:
          prompt: Match each greeting or phrase to its meaning.
          items:
            - [ni hao, hello in Mandarin]
            - [xie xie, thank you in Mandarin]
            - [konnichiwa, hello in Japanese]
            - [arigato, thank you in Japanese]
      - id: sign-language
        name: sign language
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Sign language carries meaning through handshape, movement, position and facial expression, all used at once.',
            'Learning to sign involves watching closely, copying movements accurately and using fingerspelling for names.',
            'Signed conversation depends on eye contact, clear handshapes and a growing store of everyday signs.'
          ]
        terms: bsl, british sign language, sign language, fingerspelling, fingerspell, finger spelling, finger spell, makaton, signalong, sign name,
          handshape, signing, learnt the signs, learned the signs, the sign for, signed thank you, deaf club, deaf tutor, signed story, mr
          tumble, something special, magic hands, sing and sign, signature level 1, lip pattern, asl, deaf awareness, signing space, bsl
          alphabet, learn to sign, learning signs, sign supported english, lingvano, non-manual features
        weak: sign, deaf, signed, interpreter
      - id: other-languages
        name: family and community languages
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Using a family or community language involves listening, replying and picking up phrases from everyday situations.',
            Moving between two languages draws attention to how each one expresses the same idea differently.,
            Growing confidence in a language comes from hearing it often and linking speech to its written form.
          ]
        terms: >-
          bilingual, heritage language, mother tongue, home language, in polish, polish school, dzien dobry, dziekuje, babcia, farsi, in
          turkish, somali, yoruba, igbo, twi, swahili, jambo, romanian, lithuanian, ukrainian, cyrillic, privet, in russian, portuguese,
          obrigado, in dutch, swedish, norwegian, hebrew, kalimera, tagalog, hungarian, bom dia, merhaba, czesc, dobranoc, bulgarian, czech,
          slovak, latvian, albanian, afrikaans, shona, kurdish, in danish, finnish, modern greek, greek school, vietnamese, polish words,
          danish, icelandic, thai language, another language, different language, their language
        weak: >-
          polish, italian, russian, greek, turkish, dutch, saturday school, nonna, foreign
        pairs:
          prompt: Match each way of saying thank you to its language.
          items:
            - [grazie, Italian]
            - [dziękuję, Polish]
            - [shukran, Arabic]
            - [obrigado, Portuguese]
            - [asante, Swahili]
      - id: italian
        name: Italian
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Learning Italian involves clear vowel sounds, regular spelling and word endings that show gender and number.',
            'Italian verbs change their endings for each person, so a single word can make a whole sentence.',
            'Everyday Italian is built from greetings, polite requests and the vocabulary of home, food and travel.'
          ]
        terms: in italian, italian lesson, italian tutor, learn italian, italian verbs, italian words, italiano, ciao, buongiorno, buonasera,
          buonanotte, arrivederci, grazie, prego, per favore, scusi, mi chiamo, come stai, come ti chiami, mi piace, vorrei, uno due tre,
          essere, avere, parlare, mangiare, passato prossimo, la mia famiglia, fratello, sorella, gatto, rosso, giallo, quanto costa, va
          bene, coffee break italian
        weak: italian, italy, nonna, nonno
        pairs:
          prompt: Match each Italian word to its meaning.
          items:
            - [gatto, cat]
            - [rosso, red]
            - [libro, book]
            - [acqua, water]
            - [grazie, thank you]
      - id: arabic
        name: Arabic
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Arabic is written from right to left, with letters that change shape according to their position.',
            'Learning Arabic involves new sounds, a joined script and families of words built from shared roots.',
            Reading Arabic begins with recognising each letter and the small marks that show short vowels.
          ]
        terms: arabic, arabic alphabet, arabic letters, arabic lesson, arabic tutor, arabic script, alif, alif ba ta, marhaba, ahlan, shukran,
          afwan, kayfa haluk, sabah al khair, ma salama, ismi, wahid, ithnan, thalatha, fatha, kasra, damma, sukoon, shadda, harakat,
          tanween, fusha, madinah arabic, gateway to arabic, levantine, egyptian arabic, sun and moon letters, huroof, darija, adam wa
          mishmish
        weak: right to left, qaida, teta
      - id: south-asian-languages
        name: South Asian languages
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'South Asian languages use several different scripts, each with its own way of showing vowels and consonants.',
            'Learning a South Asian language involves everyday phrases, respectful forms of address and precise words for relatives.',
            Speaking with others and practising the script help to connect a language's sounds with its written form.
          ]
        terms: urdu, punjabi, panjabi, gujarati, hindi, bengali, bangla, sylheti, tamil, telugu, malayalam, kannada, marathi, sinhala, nepali,
          pashto, sanskrit, gurmukhi, devanagari, varnamala, nastaliq, matra, ek do teen, shukriya, dhanyavaad, kem cho, vanakkam, mera
          naam, aap kaise, kya haal, kemon acho, ki haal, alif bay pay, ka kha ga, mirpuri
        weak: nani, dadi, dadu, namaste
  - name: Listening and speaking
    topics:
      - id: conversation
        name: conversation in another language
        stages: [ks2, ks3, ks4]
        involves:
          [
            Conversation in another language involves asking and answering questions and finding ways round missing words.,
            'Everyday exchanges, such as greeting someone or ordering food, put learnt phrases to practical use.',
            Speaking another language calls for listening to the reply as well as preparing what to say.
          ]
        terms: >-
          speaking exam, oral exam, photo card, photocard, general conversation, conversation class, conversation practice, ordered in
          french, ordered in spanish, ordered in german, spoke french, spoke spanish, spoke german, speak french, speak spanish, exchange
          student, exchange partner, french exchange, au pair, host family, in their language, local language, no english, without using
          english, tandem partner, role play in french, role play in spanish, spontaneous speech, spoke to the locals, asked in french,
          asked in spanish, asked in german, speaking test, introduce myself, introduce himself, introduce herself, say hello in, ordered
          in, how to say, asked for it in, chatted in, replied in
        weak: greeting, introduce, order, conversation, phrase, directions, waiter
      - id: listening-and-songs
        name: listening in another language
        stages: [ks2, ks3, ks4]
        involves:
          [
            Listening in another language involves catching familiar words and using context to follow the general meaning.,
            'Songs, stories and programmes repeat useful phrases and show the natural rhythm of a language.',
            Hearing fluent speakers trains the ear to separate words and notice sounds that English does not use.
          ]
        terms: frere jacques, frère jacques, alouette, sur le pont, tete epaules, alain le lait, comptine, los pollitos, cabeza hombros, la vaca
          lola, feliz navidad, joyeux anniversaire, cumpleanos feliz, french song, spanish song, german song, english subtitles, without
          subtitles, dubbed, french audio, spanish audio, coffee break french, coffee break spanish, dreaming spanish, easy german,
          comprehensible input, news in slow, trotro, petit ours brun, listening paper, cartoon in french, cartoon in spanish, french radio,
          french podcast, spanish podcast
        weak: subtitles, gist, listening
      - id: pronunciation
        name: pronunciation in another language
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Good pronunciation involves listening closely to a model, then copying its sounds, stress and intonation.',
            'Each language links letters to sounds in its own way, so familiar spellings may be said differently.',
            Repeating words aloud helps the mouth become used to sounds that do not occur in English.
          ]
        terms: french phonics, spanish phonics, german phonics, french accent, spanish accent, rolled r, rolling her rs, rolling his rs, roll the r,
          nasal vowel, liaison, cedilla, circumflex, acute accent, grave accent, tilde, eszett, silent final consonant, sound-spelling link,
          sound symbol correspondence, trabalenguas, virelangue, french alphabet, spanish alphabet, dictee, forvo, physical french phonics,
          french sounds, spanish sounds, german sounds, french r, guttural, french pronunciation, spanish pronunciation, german
          pronunciation
        weak: pronunciation, pronounce, accent, intonation
  - name: Reading and writing
    topics:
      - id: vocabulary
        name: vocabulary in another language
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Building vocabulary in another language involves meeting words often, saying them aloud and recalling them from memory.',
            'Words are easier to remember in themed groups, such as colours, numbers, food or the family.',
            'Spotting words that resemble English, and checking those that mislead, speeds up learning a new language.'
          ]
        terms: cognate, false friend, faux amis, bilingual dictionary, wordreference, vocab list, vocab test, vocab cards, french words, spanish
          words, german words, french numbers, spanish numbers, french colours, spanish colours, first thousand words, jacques a dit, simon
          dice, loteria, kloo, french flashcards, spanish flashcards, the french for, the spanish for, the german for, loanword, french
          vocab, spanish vocab, french labels, words in french, words in spanish, words in german, count in french, count in spanish
        weak: vocab, flashcard, vocabulary, phrase
        pairs:
          prompt: Match each word for cat to its language.
          items:
            - [chat, French]
            - [gato, Spanish]
            - [Katze, German]
            - [cath, Welsh]
            - [gatto, Italian]
      - id: grammar
        name: grammar in another language
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Grammar in another language covers how verbs change, how words agree and the order they come in.',
            'Building accurate sentences involves applying patterns for tense, gender and number and learning the common exceptions.',
            Comparing another language's grammar with English shows how each marks who does what and when.
          ]
        terms: >-
          conjugate, conjugation, masculine and feminine, masculine, feminine, neuter, grammatical gender, adjective agreement, adjectival
          agreement, infinitive, reflexive verb, er verbs, ir verbs, ar verbs, re verbs, verb endings, verb table, imperfect tense, perfect
          tense, near future, conditional tense, stem-changing, partitive, ne pas, tu and vous, le and la, un and une, mrs vandertramp,
          conjuguemos, direct object pronoun, definite article, possessive adjective, subject pronoun, gender of nouns, french verbs,
          spanish verbs, german verbs, singular and plural forms, gendered nouns, indefinite article, first person singular, third person
          plural, inversion questions, intonation questions, negation with, ssc
        weak: irregular verb, subjunctive, tense, word order, past participle, verb, negation
      - id: reading-and-writing
        name: reading and writing in another language
        stages: [ks2, ks3, ks4]
        involves:
          [
            Reading and writing in another language involve recognising known words and adapting model sentences for new purposes.,
            'Translation means conveying the sense of a passage, which is rarely a matter of swapping single words.',
            'Written work in another language calls for checking spellings, accents and endings against a reliable source.'
          ]
        terms: translate, translated, translate into english, translation into, dual language book, bilingual book, parallel text, graded reader,
          french penpal, french pen pal, spanish penpal, german penpal, wrote in french, wrote in spanish, wrote in german, french book,
          spanish book, 90 word, 150 word, sentence builder, google translate, la chenille qui fait des trous, la oruga, mary glasgow,
          correspondant, writing in french, writing in spanish, reading in french, reading in spanish, french comic, prose translation,
          translation task
        weak: translation, pen pal, asterix, tintin
