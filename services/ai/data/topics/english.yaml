# Model-written.
subject: english
strands:
  - name: Reading
    topics:
      - id: general
        name: English
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'English covers reading, writing, speaking and listening, with each skill supporting the growth of the others.',
            'Work in English builds accuracy with words, sentences and whole texts, both on the page and aloud.',
            'Regular literacy practice brings together vocabulary, spelling, grammar and the understanding of what is read.'
          ]
        terms: >-
          english, literacy, english language, english literature, english lit, eng lang, eng lit, language arts, functional skills english,
          mr bruff, york notes, sparknotes, litcharts, seneca english, cgp english, bond english, verbal reasoning, brave writer, english
          tutor, literacy shed, pobble, night zookeeper, doodle english, readiwriter, ixl english, edexcel english, aqa english, writing
          with ease, world book day, hay festival, seven stories, story museum, literature festival, reading eggspress, lexia, sats reading,
          igcse english, talk for writing, galore park english, author visit, author event, book signing, english paper, english workbook,
          reading and writing, bookshop, librarian, bookshelf, paperback, hardback, wordsmith, literary
        weak: >-
          language, word, workbook, paper 1, tutor, writer
      - id: phonics
        name: phonics
        stages: [eyfs, ks1]
        involves:
          [
            'Phonics links letters with the sounds they stand for, so that unfamiliar words can be sounded out.',
            Decoding a word means saying each sound in turn and then blending those sounds together smoothly.,
            Knowing how letters combine to make sounds is the groundwork for both early reading and spelling.
          ]
        terms: >-
          phonics, phoneme, grapheme, digraph, trigraph, split digraph, magic e, cvc, cvcc, sound out, sounding it out, letter sound,
          alphablocks, jolly phonics, read write inc, rwi, little wandle, teach your monster to read, reading eggs, hooked on phonics, fred
          talk, alien word, nonsense word, tricky word, sight word, high frequency word, red word, sound button, toe by toe, alphabet,
          vowel, consonant, magnetic letter, geraldine giraffe, speed sound, dancing bears, 100 easy lessons, satpin, letters and sounds,
          monster phonics, sounds write, phonicsplay, pure sounds, long vowel, short vowel, adjacent consonants, sh, ch, th, ng, igh, oo,
          ee, oa, ur, oi, ow, ai sound, ck, qu, wh, blending sounds, letter names, flash words, cvc words, sound cards, sound mat, letter
          hunt, letter tiles, foam letters, bath letters, fridge letters, moveable alphabet, sandpaper letters
        weak: blend, segment, decode, letter, sound, flashcard, abc
      - id: reading-aloud
        name: reading aloud
        stages: [eyfs, ks1, ks2]
        involves:
          [
            'Reading aloud calls for accurate word recognition, a steady pace and attention to the punctuation.',
            'Fluent reading comes from rereading familiar text, noticing slips and going back to correct them.',
            Expression in reading depends on understanding a sentence well enough to know which words need stress.
          ]
        terms: read aloud, read to me, reading to me, read out loud, early reader, reading book, biff and chip, kipper, oxford reading tree, oxford
          owl, songbirds, bob books, big cat, book band, peter and jane, usborne first reading, reading chest, bug club, decodable, reading
          age, read to grandma, read to his sister, read to her brother, paired reading, reading fluency, read a page, read the sign, read
          the menu, coloured overlay, barrington stoke, dr seuss, cat in the hat, frog and toad, elephant and piggie, project x, read to the
          dog, reading scheme, read it yourself, reading with expression, echo reading, read by herself, read by himself
        weak: read, fluency, expression, page, reader, dyslexia
      - id: picture-books
        name: sharing picture books
        stages: [eyfs, ks1]
        involves:
          [
            'Sharing picture books involves listening closely, following the illustrations and joining in with repeated phrases.',
            'Picture books introduce characters, story patterns and new words through text and images working together.',
            Talking about a shared story helps with recalling events and guessing what might happen next.
          ]
        terms: >-
          picture book, bedtime story, storytime, story time, story sack, gruffalo, julia donaldson, room on the broom, stick man, zog,
          snail and the whale, bear hunt, tiger who came to tea, mog, elmer, owl babies, dear zoo, hairy maclary, supertato, oliver jeffers,
          where the wild things are, peter rabbit, beatrix potter, winnie the pooh, mr men, shirley hughes, ahlberg, jolly postman, oi frog,
          lift the flap, board book, bookstart, meg and mog, percy the park keeper, charlie and lola, hungry caterpillar, peace at last,
          highway rat, smartest giant, rachel bright, day the crayons quit, jon klassen, dogger, each peach pear plum, tabby mctat, tiddler,
          superworm, monkey puzzle, squash and a squeeze, what the ladybird heard, paper dolls, scarecrows wedding, lost and found book, way
          back home, rainbow fish, giraffes can't dance, handa's surprise, rosie's walk, six dinner sid, farmer duck, lighthouse keeper's
          lunch, katie morag, alfie and annie rose, not now bernard, mr gumpy, aliens love underpants, dinosaur that pooped, wonky donkey,
          you choose, eric carle, anthony browne, judith kerr, john burningham, mo willems, nick sharratt, emily gravett
        weak: story, book, illustration, yoto, tonies
      - id: reading-for-pleasure
        name: reading for pleasure
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Reading whole books builds stamina, widens vocabulary and brings familiarity with different authors and genres.',
            Choosing and following a longer story means keeping track of characters and events across many chapters.,
            'Wide reading gives a basis for comparing books, forming preferences and recommending titles to other people.'
          ]
        terms: >-
          chapter book, novel, audiobook, audible, borrowbox, kindle, library book, summer reading challenge, graphic novel, harry potter,
          roald dahl, matilda, bfg, narnia, the hobbit, percy jackson, dog man, wimpy kid, tom gates, famous five, enid blyton, faraway
          tree, morpurgo, jacqueline wilson, david walliams, beast quest, rainbow magic, isadora moon, alex rider, hunger games, northern
          lights, charlotte's web, secret garden, bunny vs monkey, beano, phoenix comic, warrior cats, skandar, katherine rundell, terry
          pratchett, paddington, horrid henry, worst witch, swallows and amazons, waterstones, bookworm, independent reading, malory towers,
          murder most unladylike, wings of fire, how to train your dragon, lord of the rings, artemis fowl, goosebumps, storey treehouse, mr
          gum, amelia fang, anne of green gables, little women, malorie blackman, neil gaiman, the borrowers, stig of the dump,
          heartstopper, lottie brooks, dahl, rowling, blyton, walliams, pullman, tolkien, riordan, horowitz, cressida cowell, hogwarts,
          hermione, dumbledore, snape, voldemort, aslan, bilbo, gandalf, katniss, willy wonka, the twits, fantastic mr fox, giant peach,
          marvellous medicine, captain underpants, mr stink, gangsta granny, pippi longstocking, moomin, heidi, black beauty, railway
          children, wind in the willows, alice in wonderland, peter pan, wizard of oz, watership down, tom's midnight garden, kensuke's
          kingdom, iron man ted hughes, varjak paw, wild robot, podkin, nevermoor, rooftoppers, impossible creatures, lemony snicket,
          unfortunate events, dork diaries, babysitters club, magic tree house, dinosaur cove, holly webb, dick king-smith, hodgeheg, flat
          stanley, clarice bean, amelia bedelia, ramona, nancy drew, secret seven, agatha christie, maze runner, divergent, eragon,
          earthsea, discworld, redwall, asterix, tintin, hilda, looshkin, jamie smart, louis sachar, philip reeve, frank cottrell-boyce,
          onjali rauf, patrick ness, john green, cherub, young bond, skulduggery, toniebox, libby, nose in a book, page turner, reread,
          reading in bed, finished the book, farthing wood, carrie's war, goodnight mister tom, war horse, private peaceful, skellig,
          inkheart, penderwicks, journey to the river sea, eva ibbotson, last bear, hannah gold, dragon realm, pages and co, cogheart,
          brightstorm, the explorer, wolf brother, girl of ink and stars, london eye mystery, demon headmaster, sheep-pig, owl who was
          afraid, firework maker's daughter, amber spyglass, his dark materials, lion the witch, prince caspian, philosopher's stone,
          chamber of secrets, azkaban, goblet of fire, deathly hallows, chocolate factory, danny the champion, esio trot, magic finger, the
          witches, billionaire boy, demon dentist, tracy beaker, hetty feather, little princess, five children and it, phantom
          tollbooth, wrinkle in time, little house on, coraline, graveyard book, mortal engines, lockwood, stormbreaker, enola holmes, robin
          stevens, good girl's guide, book thief, fault in our stars, twilight saga, six of crows, keeper of the lost, spiderwick,
          13-storey, investigators, cat kid, narwhal and jelly, unicorn academy, zoe's rescue, owl diaries, kitty and, dirty bertie, claude
          books, mr penguin, rabbit and bear, milly molly mandy, naughty little sister, wishing chair, st clare's, just william, jennings,
          biggles, jungle book, robinson crusoe, gulliver, tom sawyer, huckleberry, call of the wild, white fang, three musketeers, eighty
          days, moonfleet, silver sword, machine gunners, emil and the detectives, wolves of willoughby, ickabog, christmas pig, boy called
          christmas, matt haig, liz pichon, dav pilkey, jeff kinney, francesca simon, jill murphy, anne fine, david almond, geraldine
          mccaughrean, kiran millwood, abi elphinstone, emma carroll, ross welford, mg leonard, elle mcnicoll, sf said
        weak: >-
          library, chapter, book, read, comic, manga, series, author, fiction, trilogy
      - id: comprehension
        name: reading comprehension
        stages: [ks1, ks2, ks3]
        involves:
          [
            'Comprehension involves finding information in a text, summarising it and reading between the lines for meaning.',
            'Making inferences means using clues in the wording to work out feelings, motives and likely outcomes.',
            Answering questions about a passage calls for careful rereading and pointing to evidence in the text.
          ]
        terms: >-
          comprehension, inference, infer, read between the lines, retrieval question, vipers, book club, book review, book report, blurb,
          main character, character's feelings, character's motive, predict the ending, plot twist, summarise the chapter, narration, guided
          reading, reading journal, evidence from the text, main idea, readtheory, cloze, protagonist, antagonist, compare the book and
          film, moral of the story, questions on the passage, character profile, story summary, reading response, villain's motive, point of
          view, what happens next, story elements, literature circle, predict what, retold the plot, character's actions, why the character,
          plotline, storyline, subplot, characterisation, summarise the story, favourite character, back up with quotes
        weak: >-
          predict, summarise, passage, character, plot, ending, text, extract, hero, heroine, motive, prediction
      - id: traditional-tales
        name: traditional tales
        stages: [eyfs, ks1, ks2]
        involves:
          [
            'Traditional tales share patterns such as repeated events, tests of character and a moral at the end.',
            Retelling a familiar tale involves putting events in order and using the language of stories.,
            'Fairy tales, fables and legends show how the same story can change from one teller to another.'
          ]
        terms: fairy tale, fairytale, traditional tale, folk tale, fable, aesop, goldilocks, three little pigs, little red riding hood, gingerbread
          man, billy goats gruff, jack and the beanstalk, cinderella, rapunzel, hansel and gretel, rumpelstiltskin, little red hen, enormous
          turnip, ugly duckling, grimm, hans christian andersen, anansi, arabian nights, just so stories, hare and the tortoise, boy who
          cried wolf, once upon a time, retell, story map, story stones, storyteller, storytelling, pied piper, big bad wolf, snow white,
          sleeping beauty, elves and the shoemaker, princess and the pea, chicken licken, baba yaga, brer rabbit, twisted tale
        weak: myth, legend, tale, puppet, robin hood, king arthur
      - id: non-fiction-reading
        name: reading non-fiction
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Reading non-fiction involves using headings, contents pages and indexes to find and select relevant information.',
            'Factual texts are read with an eye to their purpose, their audience and the writer''s viewpoint.',
            Comparing non-fiction sources means separating fact from opinion and noticing how language shapes a message.
          ]
        terms: non-fiction, nonfiction, non fiction, contents page, glossary, subheading, encyclopedia, skim and scan, fact and opinion, fact or
          opinion, writer's viewpoint, writer's perspective, information book, reference book, dewey decimal, text feature, tabloid,
          broadsheet, compare two articles, purpose and audience, note taking, travel writing, memoir, autobiography, guinness world
          records, writer's methods, emotive language, language paper 2, opinion column, library catalogue, skim read, non-fiction extract,
          19th century non-fiction, literary non-fiction, use the index
        weak: index, article, newspaper, magazine, bias, heading, caption
      - id: poetry
        name: poetry
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Poetry draws attention to the sound, rhythm and imagery of carefully chosen and carefully placed words.',
            'Reading and writing poems involves noticing how rhyme, line breaks and comparisons shape the meaning.',
            'Poems take many forms, from short patterned verses to free verse written to be spoken aloud.'
          ]
        terms: >-
          poem, poetry, poet, haiku, limerick, acrostic, kenning, stanza, couplet, free verse, rhyme scheme, poetry teatime, michael rosen,
          benjamin zephaniah, edward lear, jabberwocky, the highwayman, owl and the pussycat, revolting rhymes, spike milligan, joseph
          coelho, wordsworth, william blake, keats, ozymandias, power and conflict, love and relationships anthology, unseen poetry,
          enjambment, caesura, simon armitage, carol ann duffy, seamus heaney, sonnet, cinquain, spoken word, lost words, lady of shalott,
          tyger, my last duchess, bayonet charge, shape poem, calligram, poetry slam, nonsense verse, john agard, maya angelou, ted hughes,
          christina rossetti, robert frost, volta, sassoon, dulce et decorum, tennyson, light brigade, browning, porphyria, byron,
          coleridge, dharker, kamikaze poem, emigree, checking out me history, storm on the island, war photographer, extract from the
          prelude, neutral tones, winter swans, sylvia plath, emily dickinson, walter de la mare, valerie bloom, grace nichols, roger
          mcgough, lemn sissay, kipling, ts eliot, macavity, ode, elegy, quatrain, villanelle, tanka, poetic, recite a poem
        weak: >-
          rhyme, verse, recite, anthology, syllable, ballad, wilfred owen, off by heart, refrain
      - id: shakespeare
        name: Shakespeare
        stages: [ks2, ks3, ks4]
        involves:
          [
            Studying Shakespeare involves following plot and character through language written to be performed on stage.,
            'Shakespeare''s plays use verse, imagery and wordplay to examine themes such as power, love and loyalty.',
            Understanding a Shakespeare scene means unpicking unfamiliar wording and considering how an audience might respond.
          ]
        terms: >-
          shakespeare, macbeth, lady macbeth, banquo, macduff, romeo, juliet, mercutio, tybalt, capulet, montague, hamlet, ophelia, the
          tempest, prospero, caliban, midsummer night's dream, puck, titania, oberon, twelfth night, malvolio, much ado, othello, iago, king
          lear, merchant of venice, shylock, globe theatre, rsc, soliloquy, iambic pentameter, the bard, stratford upon avon, three witches,
          tragic hero, hamartia, as you like it, jacobean audience, friar laurence, lysander, hermia, benedick, desdemona, king duncan,
          fleance, porter scene, dagger speech, balcony scene, claudio, beatrice, portia, cordelia, ariel, regicide in macbeth, taming of
          the shrew, winter's tale, thee and thou
        weak: >-
          tragedy, comedy, globe, act, scene, play, prologue, aside
      - id: literature
        name: novels and plays
        stages: [ks3, ks4]
        involves:
          [
            'Studying literature involves tracing how characters, themes and settings develop across a whole novel or play.',
            A literary text is read closely alongside the time and circumstances in which it was written.,
            Interpreting fiction and drama means forming a view and supporting it with well-chosen quotations from the text.
          ]
        terms: >-
          an inspector calls, inspector goole, birling, priestley, a christmas carol, scrooge, marley, dickens, jekyll, hyde, frankenstein,
          jane eyre, bronte, wuthering heights, jane austen, pride and prejudice, great expectations, oliver twist, animal farm, orwell,
          lord of the flies, of mice and men, steinbeck, to kill a mockingbird, blood brothers, noughts and crosses, curious incident,
          sherlock holmes, sign of four, woman in black, gatsby, dracula, gothic fiction, dystopian, set text, treasure island, a monster
          calls, edgar allan poe, handmaid's tale, novella, cratchit, fezziwig, utterson, eva smith, heathcliff, miss havisham, atticus
          finch, anita and me, pigeon english, never let me go, journey's end, the crucible, yellow wallpaper, sheila, gerald croft, mrs
          birling, tiny tim, stave one, stave five, ghost of christmas, lanyon, enfield, stevenson, shelley, golding, piggy and ralph,
          conch, lennie, curley, crooks, snowball and napoleon, squealer, boxer the horse, mr darcy, bennet, rochester, magwitch, estella,
          pip and joe, mickey and eddie, mrs johnstone, willy russell, silas marner, war of the worlds, hg wells, conan doyle, thomas hardy,
          virginia woolf, oscar wilde, chekhov, arthur miller, taste of honey, history boys, princess and the hustler, boys don't cry, my
          name is leon, leave taking, coram boy, things fall apart, achebe, adichie, atwood, ishiguro, catcher in the rye, fahrenheit 451,
          brave new world, tell-tale heart, monkey's paw, signalman, chaucer, canterbury tales, beowulf, odyssey, small island, sawbones,
          key quotes, playwright, novelist, byronic
        weak: >-
          theme, classic, context, quote, literature, gothic, redemption, duality
      - id: language-analysis
        name: how writers use language
        stages: [ks2, ks3, ks4]
        involves:
          [
            Analysing language involves picking out a writer's choices and explaining their effect on the reader.,
            'Figurative devices such as simile, metaphor and personification create images that go beyond literal meaning.',
            'Close reading looks at how word choice, sentence length and structure build mood and tension.'
          ]
        terms: simile, metaphor, personification, alliteration, onomatopoeia, hyperbole, oxymoron, pathetic fallacy, foreshadowing, juxtaposition,
          imagery, symbolism, figurative language, connotation, semantic field, sibilance, assonance, dramatic irony, unreliable narrator,
          narrative voice, literary device, language technique, effect on the reader, annotate the extract, close reading, word choice,
          allegory, flashback, writer's intention, author's purpose, satire, language paper 1, extended metaphor, structural features,
          cyclical structure, lexical choice, language devices
        weak: irony, annotate, tone, mood, motif, tension, narrator, quotation
      - id: rhyme-and-sounds
        name: rhyme and the sounds in words
        stages: [eyfs, ks1]
        involves:
          [
            'Hearing rhymes, syllables and first sounds in spoken words prepares the way for reading and spelling.',
            Sound games involve listening closely to words and noticing which parts are the same or different.,
            Playing with rhyme draws attention to word endings and to how changing one sound changes a word.
          ]
        terms: rhyming, rhyming word, rhymes with, rhyming pairs, rhyming string, rhyming game, clap syllables, clapping syllables, i spy, first
          sound, initial sound, beginning with, oral blending, robot talk, silly soup, phonological awareness, phonemic awareness, onset and
          rime, sound basket, slug in a jug, same sound, rhyming bingo, rhyming basket, phase 1 phonics, last sound, middle sound, sound
          talk, spoonerism, starts with the same, count syllables
        weak: rhyme, syllable, starts with
      - id: media-texts
        name: film and media texts
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Films, adverts and broadcasts can be read like texts, with choices made to influence an audience.',
            Comparing a story on screen and on the page shows what each form adds or leaves out.,
            'Looking critically at media involves asking who made it, who it is for and how it works.'
          ]
        terms: film adaptation, screen adaptation, film version, book and film, book vs film, film review, film studies, media studies, into film,
          camera angle, mise en scene, target audience, advertising techniques, analyse adverts, film trailer, visual literacy, wordless
          book, shaun tan, hero's journey, trope, story arc, plot hole, film analysis, tv adaptation, media language, genre conventions,
          close-up shot, movie review, compare the film
        weak: film, adaptation, trailer, advert, genre
  - name: Writing
    topics:
      - id: early-writing
        name: early writing
        stages: [eyfs, ks1]
        involves:
          [
            'Early writing involves making marks, forming first letters and understanding that print carries a message.',
            'Writing names, labels and lists means listening for the sounds in words and recording them.',
            'First sentences are said aloud, then written down with spaces between words and read back.'
          ]
        terms: mark making, write his name, write her name, wrote his name, wrote her name, own name, emergent writing, finger space, first
          sentence, salt tray, sand tray, tracing letters, wrote a list, wrote the shopping list, wrote labels, name card, invented
          spelling, wipe clean letters, chalk letters, playdough letters, gift tag, wrote a sign, wrote a menu, pre-writing, simple
          sentence, hold a sentence, squiggle while you wiggle, place card, writing his name, writing her name, wrote a note, wrote a label,
          letters in flour, wrote a caption, signed the card
        weak: wrote, write, label, list, scribble, sign, trace
      - id: handwriting
        name: handwriting
        stages: [eyfs, ks1, ks2]
        involves:
          [
            'Handwriting practice covers pencil grip, letter formation and keeping letters an even size on the line.',
            Clear handwriting depends on starting each letter in the right place and spacing words evenly.,
            'Joined writing uses diagonal and horizontal strokes to link letters, building speed while staying legible.'
          ]
        terms: handwriting, cursive, joined up, joined-up writing, letter formation, pencil grip, tripod grip, copywork, copy work, ascender,
          descender, lower case, lowercase, upper case, letter reversal, b and d, letter-join, nelson handwriting, penpals, fountain pen,
          pen licence, lined paper, neat writing, legible, writing slope, curly caterpillar letters, lead-in stroke, best writing,
          penmanship, dysgraphia, magic link, letter sizing, diagonal join, horizontal join, pencil control, pen grip, letter shapes
        weak: neat, pencil, calligraphy, join, pen
      - id: spelling
        name: spelling
        stages: [ks1, ks2, ks3]
        involves:
          [
            'Spelling draws on sounds, common letter patterns and the rules for adding beginnings and endings to words.',
            'Learning spellings involves spotting the tricky part of a word, practising it and checking from memory.',
            Accurate spelling includes telling apart words that sound alike but are written in different ways.
          ]
        terms: >-
          spelling, spell, spelt, spelling test, spelling bee, look cover write check, homophone, silent letter, double consonant, i before
          e, their there they're, common exception word, spelling shed, nessy, squeebles spelling, sir linkalot, all about spelling, apples
          and pears, dictation, misspelt, drop the e, irregular plural, rainbow writing, word list, statutory words, doodlespell, word
          hornet, hangman, spellzone, spelling rule, spelling pattern, spelling list, spelling journal, soft c, spelling mistake, spelt
          right, spelt wrong, misspell, ough, tricky spellings, wordlist, how to spell
        weak: plural, mnemonic, word, ending
      - id: story-writing
        name: story writing
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Writing a story involves inventing characters and a setting, then shaping events towards a satisfying ending.',
            'Narrative writing balances action, description and dialogue to keep a reader interested from start to finish.',
            'Planning a story means deciding who it follows, what goes wrong and how things are resolved.'
          ]
        terms: >-
          creative writing, story writing, wrote a story, write a story, writing a story, short story, own story, made up a story, story
          mountain, story cubes, story starter, writing prompt, fan fiction, fanfic, nanowrimo, 500 words, cliffhanger, alternative ending,
          own book, own comic, comic strip, speech bubble, dictated a story, ghost story, flash fiction, narrative, wattpad, young writers,
          backstory, worldbuilding, first chapter, beginning middle and end, opening line, sequel, story plan, story opening, rising action,
          story resolution, fiction writing, writing her novel, writing his novel, storybook, made up characters, plot ideas, chapter one,
          wrote a chapter, own ending, wrote an ending, build up, adventure story, fantasy story, mystery story
        weak: >-
          story, plot, character, villain, dialogue, storyboard, suspense, invented a character, climax, notebook
      - id: descriptive-writing
        name: descriptive writing
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            Descriptive writing uses precise words and sensory detail to help a reader picture a place or person.,
            Building a description involves choosing which details matter and arranging them to create a particular mood.,
            Varied sentences and well-chosen comparisons make a written scene more vivid for the person reading it.
          ]
        terms: descriptive writing, setting description, character description, describe a setting, describing word, wow word, show don't tell, show
          not tell, sensory detail, descriptosaurus, expanded noun phrase, powerful verb, picture prompt, descriptive paragraph, wanted
          poster, sentence opener, sentence starter, vivid, uplevel, up-level, ambitious vocabulary, zoom in on detail, describe the
          picture, free write, freewrite, set the scene, creating atmosphere, precise vocabulary, describe a character, describe a place,
          five senses writing, figurative description, ambitious adjectives
        weak: describe, description, setting, atmosphere, paragraph
      - id: letters-and-diaries
        name: letters and diaries
        stages: [ks1, ks2, ks3]
        involves:
          [
            'Letters and diaries record events and thoughts in the first person, with a particular reader in mind.',
            Personal writing involves putting events in order and choosing a tone that suits whoever will read it.,
            'Writing to someone means selecting news, setting it out clearly and following conventions for opening and closing.'
          ]
        terms: wrote a letter, write a letter, letter writing, thank you letter, thank you card, thank you note, postcard, pen pal, penpal, diary,
          diary entry, journal entry, recount, formal letter, informal letter, yours sincerely, yours faithfully, dear sir, letter to santa,
          letter to father christmas, tooth fairy note, birthday card, invitation, address the envelope, letter of complaint, wrote to
          grandma, fan letter, holiday journal, cover letter, wrote an email, blog post, wrote to nanny, wrote to his cousin, wrote to her
          friend, dear diary, writing in role, thank yous
        weak: letter, journal, envelope, card, email, blog
      - id: information-writing
        name: writing to inform
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Writing to inform involves gathering facts, grouping them under headings and explaining them in a clear order.',
            'Reports and instructions rely on precise wording, logical sequence and a layout that guides the reader.',
            Factual writing means deciding what a reader needs to know and leaving out what is irrelevant.
          ]
        terms: non-chronological report, non chronological report, newspaper report, news report, instruction writing, wrote instructions,
          explanation text, information text, imperative verb, bossy verb, headline, byline, newsletter, family newspaper, own magazine,
          wrote a review, wrote an article, how-to guide, bullet point, topic sentence, wrote a biography, match report, journalist,
          journalism, five ws, time connective, report writing, zine, wrote a guide, wrote a leaflet, wrote the rules, formal tone, causal
          conjunction, fact sheet, write a report
        weak: leaflet, report, fact file, instructions, brochure, review
      - id: persuasive-writing
        name: persuasive writing
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Persuasive writing sets out a point of view and supports it with reasons, evidence and rhetorical devices.',
            Making a case in writing involves anticipating objections and choosing language to suit the audience.,
            A written argument is built in linked paragraphs that lead the reader towards a clear conclusion.
          ]
        terms: >-
          persuasive, persuasive letter, persuasive writing, rhetorical question, rhetoric, rule of three, aforest, daforest, counter
          argument, counterargument, balanced argument, discussion text, for and against, ethos pathos logos, direct address, transactional
          writing, opinion piece, wrote a speech, wrote an advert, slogan, anecdote, call to action, anaphora, discursive, writing to argue,
          writing to persuade, editorial, persuasive techniques, persuasive speech, persuasive advert, line of argument, emotive appeal,
          open letter, rhetorical
        weak: >-
          persuade, convince, argument, advert, opinion, viewpoint
      - id: essay-writing
        name: planning and editing writing
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Planning and editing involve organising ideas into paragraphs, then rereading to improve clarity and correct mistakes.',
            'A sustained piece of writing usually passes through notes, a first draft and careful revision.',
            Redrafting means checking that each paragraph has a purpose and that each sentence says what is intended.
          ]
        terms: >-
          proofread, proof read, redraft, first draft, second draft, final draft, essay plan, essay structure, thesis statement, peel
          paragraph, pee paragraph, petal paragraph, point evidence explain, embed quotations, paragraphing, tiptop, discourse marker,
          cohesion, cohesive device, introduction and conclusion, edit her writing, edit his writing, purple pen, word count, paraphrase,
          precis, bibliography, linking words, analytical paragraph, essay writing, comparative essay, single paragraph outline, self-edit,
          peer edit, editing marks
        weak: >-
          essay, draft, edit, paragraph, conclusion, introduction, thesis
      - id: word-building
        name: prefixes, suffixes and word roots
        stages: [ks1, ks2, ks3]
        involves:
          [
            'Many words are built from a root, with beginnings and endings that change the meaning.',
            Taking a word apart into its smaller units gives clues to both its spelling and its sense.,
            'Related words share a root, so knowing one can unlock a whole family of others.'
          ]
        terms: prefix, suffix, root word, word root, word family, morphology, morpheme, etymology, compound word, word origin, word sum, word
          matrix, adding ing, adding ed, un and dis, ful and less, tion, portmanteau, base word, affix, comparative and superlative, greek
          roots, latin roots, word building, word parts, prefix re, suffix ly, suffix ment, suffix ness
        weak: root, ending, plural
  - name: Grammar and Vocabulary
    topics:
      - id: punctuation
        name: punctuation
        stages: [ks1, ks2, ks3]
        involves:
          [
            'Punctuation marks show where sentences begin and end, and how their parts relate to one another.',
            Using punctuation accurately makes the meaning of writing clear and guides how it is read aloud.,
            'Punctuating a sentence involves choosing the marks that signal pauses, questions, speech and belonging to someone.'
          ]
        terms: punctuation, punctuate, full stop, capital letter, comma, apostrophe, question mark, exclamation mark, speech mark, inverted comma,
          quotation mark, semicolon, semi-colon, semi colon, hyphen, ellipsis, parenthesis, possessive apostrophe, direct speech, reported
          speech, comma splice, run-on sentence, oxford comma, its and it's, kung fu punctuation, eats shoots and leaves, new speaker new
          line, reporting clause, commas in a list, possession apostrophe, punctuation marks, missing full stops
        weak: colon, dash, bracket, contraction, capital, sentence
      - id: grammar
        name: grammar
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            Grammar covers the jobs that different words do and the ways they combine to form sentences.,
            'Building sentences involves linking clauses, keeping tenses consistent and making subjects agree with their verbs.',
            Knowing grammatical terms makes it possible to discuss why a sentence works and how to vary it.
          ]
        terms: >-
          spag, noun, adjective, adverb, adverbial, determiner, modal verb, passive voice, active voice, proper noun, collective noun,
          abstract noun, word class, parts of speech, mad libs, grammarland, grammarsaurus, jolly grammar, standard english, subject verb
          agreement, present perfect, past progressive, doing word, naming word, simple past, possessive pronoun, noun phrase, auxiliary
          verb, word types, article a or an, present tense, progressive tense, subjunctive form, grammatical
        weak: grammar, verb, tense, pronoun, preposition, clause, sentence, past tense
      - id: vocabulary
        name: vocabulary and word play
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Building vocabulary involves meeting new words, working out their meanings and trying them in different contexts.',
            'Word play sharpens attention to how words are spelt, what they mean and how they are related.',
            'Dictionaries, word roots and surrounding sentences all give clues to the meaning of an unfamiliar word.'
          ]
        terms: >-
          thesaurus, synonym, antonym, word of the day, mrs wordsmith, scrabble, bananagrams, boggle, wordle, crossword, wordsearch, word
          search, anagram, palindrome, idiom, pun, riddle, alphabetical order, word ladder, scattergories, articulate, taboo, bedrock
          vocabulary, word game, new word, homonym, proverb, tongue twister, upwords, dialect, word meaning, susie dent, tier 2 words, word
          wall, word jar, dictionary skills, shades of meaning, word bank, long words, what it means, wordplay, knock knock
        weak: vocabulary, dictionary, definition, opposite, meaning, joke, slang
      - id: sentences
        name: building sentences
        stages: [ks1, ks2, ks3]
        involves:
          [
            'A sentence expresses a complete idea, and can be extended by joining or adding further clauses.',
            Varying the length and shape of sentences changes the pace and emphasis of a piece of writing.,
            Building sentences involves choosing an order for the words and checking that the result makes sense.
          ]
        terms: subordinate clause, main clause, relative clause, embedded clause, compound sentence, complex sentence, sentence structure, sentence
          types, conjunction, connective, fanboys, fronted adverbial, because but so, jumbled sentence, sentence fragment, silly sentences,
          colourful semantics, subject and predicate, statement question command, sentence combining, coordinating conjunction,
          subordinating conjunction, joining word, sentence building, sentence stems, adverbial phrase, extend a sentence
        weak: sentence, clause, phrase
  - name: Spoken English
    topics:
      - id: speaking-and-listening
        name: speaking and listening
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Speaking and listening involve organising ideas aloud, speaking clearly and responding to what other people say.',
            'Talking to an audience calls for a clear structure, a suitable pace and readiness to answer questions.',
            'Good discussion depends on taking turns, giving reasons and building on points that others have made.'
          ]
        terms: show and tell, public speaking, gave a talk, gave a presentation, gave a speech, oracy, english speaking board, esb, spoken language
          endorsement, cue card, speech therapy, speech and language, elocution, just a minute, speaking clearly, listening skills, youth
          speaks, toastmasters, voice projection, talk to the group, twenty questions, would you rather, speaking and listening,
          articulation, ted talk, presentation skills, prepared talk, speak in public, active listening, talking clearly, giving a talk,
          vote of thanks
        weak: presentation, debate, speech, interview, podcast, discuss, audience, conversation
      - id: drama
        name: drama and performance
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Drama involves taking on a role and using voice, movement and timing to convey a character.',
            Working with a script or an improvised scene shows how words change when they are performed.,
            'Theatre brings a text to life through choices about speech, staging and the reactions between characters.'
          ]
        terms: drama, drama club, drama group, lamda, stagecoach, youth theatre, am dram, playscript, play script, stage direction, monologue,
          duologue, improv, improvisation game, hot seating, freeze frame, learn lines, learning his lines, learning her lines, acted out,
          act out, puppet show, pantomime, panto, charades, dress rehearsal, in character, perform a play, put on a play, national theatre,
          screenplay, acting, conscience alley, mime, theatre trip, drama class, theatre workshop, readers theatre, tableau, understudy
        weak: theatre, script, role play, audition, stage, rehearsal, lines, matinee
      - id: debate
        name: debate and discussion
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Debating involves stating a position clearly, supporting it with reasons and answering the opposing case.',
            A structured discussion calls for listening to other views and replying to what was actually said.,
            Arguing a case aloud means choosing the strongest points and presenting them in a convincing order.
          ]
        terms: debating, debate club, debating society, balloon debate, this house believes, rebuttal, point of information, opening statement,
          closing speech, proposition, devil's advocate, argue both sides, esu, noisy classroom, logical fallacy, straw man, socratic
          circle, floor debate, debate motion, mock debate, formal debate, debating competition, summing up speech, argue a case, debate
          mate, speak for the motion, speak against
        weak: debate, motion, argue, opposition
