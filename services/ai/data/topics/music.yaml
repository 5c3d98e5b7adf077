# Model-written.
subject: music
strands:
  - name: Performing
    topics:
      - id: general
        name: music
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Music brings together performing, listening and composing, all of which depend on close attention to sound.',
            'Making music involves controlling pitch, rhythm and volume, alone or in time with other people.',
            'Regular musical practice builds coordination, memory and an ear for how a piece should sound.'
          ]
        terms: >-
          music, musical instrument, musician, music lesson, music teacher, music practice, music hub, music service, music centre, abrsm,
          trinity grade, rockschool, rsl, grade exam, exam piece, suzuki, kodaly, dalcroze, colourstrings, charanga, yousician, jo jingles,
          monkey music, music bugs, kindermusik, music with mummy, yolanda's band jam, gcse music, conservatoire, musicianship, aural test,
          music class, music group, music session, music exam, music medal, played a piece, new piece, grade 1, grade 2, grade 3, grade 4,
          grade 5, practised scales, bars of, by heart piece, out of tune, tuneful, melodica, recorder group
        weak: instrument, grade, practice, piece, tune, musical
      - id: singing
        name: singing
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            'Singing involves controlling the breath, matching pitch and shaping words so that they can be heard clearly.',
            Learning a song means remembering its melody and words and keeping in time from start to finish.,
            'The singing voice develops through warming up, listening carefully and repeating short phrases with attention.'
          ]
        terms: >-
          sing, sang, sung, singing, singer, choir, chorister, choral, karaoke, vocal, vocal warm up, singing lesson, soprano, alto, tenor,
          descant, a cappella, acapella, sing in a round, in tune, head voice, chest voice, falsetto, solfa, sol-fa, do re mi, young voices,
          sing up, sea shanty, carol singing, campfire song, action song, nursery rhyme, rhyme time, twinkle twinkle, wheels on the bus, old
          macdonald, wind the bobbin, lullaby, london's burning, harmonies, barbershop, singalong, sing-along, vocal range, singing teacher,
          vocal coach, rock choir, hymn singing, solo verse, in harmony, belting, voice lesson
        weak: song, voice, lyrics, chorus, verse, round, carol, hum
        order:
          prompt: Put these voices in order, from highest to lowest.
          items: [soprano, alto, tenor, bass]
      - id: piano
        name: playing the piano or keyboard
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Keyboard playing involves finding notes by their pattern, using suitable fingering and coordinating the two hands.',
            'A piano piece is usually learnt in short sections, slowly at first and then up to speed.',
            'Playing the piano combines reading or remembering notes with control of timing, touch and volume.'
          ]
        terms: >-
          piano, pianist, middle c, hands together, hands separately, left hand part, right hand part, black keys, white keys, arpeggio,
          broken chord, contrary motion, sustain pedal, simply piano, flowkey, hoffman academy, piano adventures, piano time, dozen a day,
          john thompson, synthesia, fur elise, für elise, chopsticks duet, moonlight sonata, einaudi, clair de lune, five finger position,
          thumb under, hanon, casio, clavinova, accordion, harpsichord, church organ, sonatina, piano lesson, piano practice, keyboard
          lesson, piano scales, digital piano, both hands, keyboard piece, picked out the tune, chords on, keys and pedal
        weak: keyboard, scales, keys, fingering, pedal, organ
      - id: guitar
        name: playing the guitar or ukulele
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            Playing a fretted instrument involves pressing strings cleanly with one hand while the other strums or picks.,
            Changing chords in time takes slow repetition until the fingers find each shape without searching.,
            'Guitar and ukulele playing combine tuning, chord shapes and a steady rhythm to carry a song.'
          ]
        terms: >-
          guitar, guitarist, ukulele, uke, ukelele, bass guitar, electric guitar, acoustic guitar, strum, strumming pattern, fret,
          fretboard, plectrum, capo, barre chord, power chord, open chord, chord change, fingerpicking, fingerstyle, riff, tablature, guitar
          tab, hammer on, pull off, palm muting, justin guitar, fender, smoke on the water, seven nation army, wonderwall, banjo, mandolin,
          restring, bassline, whammy, guitar lesson, ultimate guitar, guitar solo, chord chart, chord shapes, drop d, tuned the
        weak: chord, tab, amp, string, bass, tuning, pick
        pairs:
          prompt: Match each guitar word to its meaning.
          items:
            - [fret, a metal strip across the neck]
            - [plectrum, a small pick for the strings]
            - [capo, a clamp that raises the pitch]
            - [chord, several notes played together]
      - id: strings
        name: playing a string instrument
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            String playing involves placing the fingers accurately and controlling how each string is bowed or plucked.,
            'A clear tone on a string instrument depends on posture, relaxed hands and careful listening.',
            Keeping a string instrument in tune calls for constant listening and small adjustments while playing.
          ]
        terms: violin, viola, cello, double bass, fiddle, harp, violinist, cellist, bow hold, bowing, up bow, down bow, pizzicato, pizz, arco,
          vibrato, rosin, open strings, third position, first position, chin rest, shoulder rest, fiddle time, vamoosh, stringbabies, double
          stop, spiccato, fingerboard, string quartet, string group, twinkle variations, e string, a string, string crossing, violin lesson,
          cello lesson, bow stroke, harmonics, endpin, string orchestra
        weak: bow, string, bridge, pluck, shifting
        order:
          prompt: Put these string instruments in order, from smallest to largest.
          items: [violin, viola, cello, double bass]
      - id: wind-and-brass
        name: playing a wind or brass instrument
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Wind and brass playing depend on steady breath, a controlled mouth shape and accurate fingering or slide positions.',
            Producing a clear note involves supporting the air and starting each sound cleanly with the tongue.,
            Playing a blown instrument means planning where to breathe so that each phrase holds together.
          ]
        terms: recorder, descant recorder, flute, clarinet, oboe, bassoon, saxophone, sax, trumpet, cornet, trombone, pbone, pbuzz, tuba, euphonium,
          french horn, tenor horn, bugle, tin whistle, penny whistle, ocarina, harmonica, bagpipes, chanter, fife, piccolo, embouchure,
          mouthpiece, tonguing, long notes, lip slur, woodwind, valve oil, over the break, three blind mice, kazoo, toot, dood, last post,
          recorder lesson, flugelhorn, baritone horn, brass lesson, overblowing
        weak: reed, brass, valve, blow, horn, slide
        pairs:
          prompt: Match each instrument to how it is played.
          items:
            - [flute, blowing across a hole]
            - [clarinet, blowing with a single reed]
            - [oboe, blowing through a double reed]
            - [trombone, buzzing the lips and moving a slide]
      - id: rhythm
        name: rhythm and percussion
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          [
            Rhythm work involves feeling a steady pulse and fitting patterns of long and short sounds over it.,
            'Playing percussion calls for careful listening, coordinated movement and starting and stopping at the right moment.',
            Copying and repeating rhythms builds the sense of timing on which all music making depends.
          ]
        terms: >-
          drum, drumming, drum kit, drummer, snare, hi-hat, hi hat, cymbal, paradiddle, rudiments, drum fill, djembe, bongo, cajon,
          tambourine, maraca, shaker, claves, castanets, glockenspiel, glock, xylophone, chime bar, boomwhacker, handbell, percussion, body
          percussion, steady beat, keep the beat, clap the rhythm, clapping game, clap back, cup song, metronome, syncopation, ostinato,
          polyrhythm, beatbox, off beat, ta ti-ti, call and response, pots and pans, bell ringing, drumstick, practice pad, rhythm sticks,
          rhythm pattern, egg shaker, rainmaker, bucket drumming, tapping out, backbeat, groove, kick drum, tom toms, drum roll, bass drum,
          triangle and tambourine, woodblock, guiro, in time with, four four
        weak: >-
          rhythm, beat, pulse, clap, triangle, in time, tap, fill
      - id: ensemble
        name: performing with others
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            Performing music involves preparing a piece thoroughly and keeping going in front of the people listening.,
            Playing in a group means holding one part while listening to the others and following a lead.,
            'Rehearsals bring separate parts together, with attention to entries, balance and finishing at the same time.'
          ]
        terms: youth orchestra, junior orchestra, brass band, wind band, concert band, jazz band, rock band, band practice, band rehearsal,
          ensemble, duet, recital, open mic, busking, busk, jam session, jamming, accompanist, accompaniment, second violin, sectional,
          music festival, rocksteady, battle of the bands, set list, setlist, soundcheck, played a solo, marching band, music for youth,
          backing track, training band, big band, school of rock, played in the concert, quartet
        weak: band, solo, rehearsal, perform, gig, conductor, concert
  - name: Composing
    topics:
      - id: composing
        name: composing and improvising
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Composing involves trying out musical ideas, choosing the strongest and arranging them into a shape.',
            'Making up music draws on repetition and contrast to give a piece a beginning, middle and end.',
            Inventing a tune or a soundscape means choosing sounds to suit a mood and refining them by ear.
          ]
        terms: composing, compose a tune, own tune, own song, made up a song, made up a tune, wrote a song, songwriting, songwriter, melody, chord
          progression, chord sequence, middle eight, verse and chorus, jingle, soundscape, graphic score, improvise on, improvised a tune,
          leitmotif, theme and variations, ternary form, binary form, rondo, countermelody, pentatonic, musescore, sibelius software,
          noteflight, harmonise, theme tune, rap, composed a piece, own melody, own music, making up tunes, wrote lyrics, composition brief
        weak: compose, composition, improvise, motif, hook, bridge, lyrics, sound effects
      - id: music-technology
        name: music technology
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Music technology involves recording, layering and editing sounds to build up a complete piece of music.',
            Producing a track means arranging its parts in time and balancing them so that each is heard.,
            'Digital tools allow musical ideas to be looped, altered and compared before a final version is chosen.'
          ]
        terms: garageband, garage band, bandlab, soundtrap, ableton, fl studio, logic pro, cubase, daw, midi, synth, synthesiser, drum machine,
          sequencer, loop pedal, looper, chrome music lab, song maker, incredibox, launchpad, making beats, made a beat, remix a song,
          mashup, dj, djing, decks, beatmatching, reverb, autotune, multitrack, music production, lo-fi, chiptune, note blocks, stylophone,
          theremin, mixdown, beat making, drum loop, koala sampler, groovepad, pocket operator, audio interface, beepbox
        weak: track, loop, sample, mix, audacity, microphone, remix, sonic pi
  - name: Reading and understanding music
    topics:
      - id: notation
        name: reading music
        stages: [ks2, ks3, ks4]
        involves:
          [
            Staff notation shows the pitch of each note by its position and the length by its shape.,
            'Reading music involves following notes, rests and signs while keeping count of the beats in each bar.',
            'Written music allows a piece to be learnt, shared and played the same way again.'
          ]
        terms: read music, reading music, sheet music, notation, stave, treble clef, bass clef, clef, crotchet, quaver, semiquaver, minim,
          semibreve, dotted note, time signature, bar line, ledger line, sight reading, sight read, sightreading, note names, note values,
          every good boy, all cows eat grass, manuscript paper, repeat sign, da capo, tied note, triplet, beats in a bar, staff wars, 4/4,
          6/8, music notes, note reading, staff notation, stick notation, dotted rhythm, anacrusis
        weak: note, rest, bar, score, staff
        pairs:
          prompt: Match each note to its length in crotchet beats.
          items:
            - [semibreve, four beats]
            - [minim, two beats]
            - [crotchet, one beat]
            - [quaver, half a beat]
            - [dotted minim, three beats]
        order:
          prompt: Put these notes in order, from shortest to longest.
          items: [semiquaver, quaver, crotchet, minim, semibreve]
      - id: theory
        name: music theory
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Music theory explains how notes are organised into scales, keys and chords, and how these relate.',
            Recognising intervals and chords helps with playing by ear and with understanding how a piece is built.,
            Knowing the patterns behind keys makes it easier to learn new pieces and move tunes between them.
          ]
        terms: music theory, grade 5 theory, key signature, circle of fifths, sharps and flats, f sharp, b flat, c major, g major, d major, a minor,
          major and minor, major scale, minor scale, harmonic minor, relative minor, chromatic, semitone, octave, triad, perfect fifth,
          cadence, tonic and dominant, dominant seventh, transpose, modulation, key change, accidental, ear training, by ear, dorian, chord
          inversion, blues scale, whole tone, enharmonic, subdominant, seventh chord, scale degree, perfect cadence
        weak: scales, key, interval, major, minor, sharp, flat, harmony, theory
        pairs:
          prompt: Match each musical term to its meaning.
          items:
            - [sharp, raises a note by a semitone]
            - [flat, lowers a note by a semitone]
            - [triad, a chord of three notes]
            - [octave, the gap from one C to the next]
      - id: elements
        name: pitch, tempo and dynamics
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          [
            'Pitch, tempo and dynamics describe how high, how fast and how loud a piece of music is.',
            'Changing the speed, volume or tone of a sound alters the mood that the music creates.',
            Describing music involves listening for contrasts and using the right words for what is heard.
          ]
        terms: >-
          tempo, dynamics, timbre, forte, fortissimo, pianissimo, mezzo, crescendo, diminuendo, allegro, adagio, andante, presto, largo,
          accelerando, rallentando, staccato, legato, high and low notes, high notes, low notes, loud and quiet, loud and soft, fast and
          slow music, bpm, monophonic, polyphonic, homophonic, elements of music, musical terms, unison, drone note, musical elements,
          getting louder, getting quieter, high and low sounds, sforzando, mezzo piano, vivace, melodic, rhythmic, tonality, sonority
        weak: pitch, texture, loud, volume, duration
        pairs:
          prompt: Match each musical term to its meaning.
          items:
            - [forte, loud]
            - [piano, quiet]
            - [allegro, fast]
            - [adagio, slow]
            - [crescendo, getting louder]
        order:
          prompt: Put these dynamics in order, from quietest to loudest.
          items: [pianissimo, piano, mezzo forte, forte, fortissimo]
  - name: Listening and the history of music
    topics:
      - id: orchestra
        name: instruments and live music
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            Listening to instruments involves recognising their different sounds and noticing how they combine in a performance.,
            Instruments are grouped into families according to the way in which each produces its sound.,
            Live music shows how performers keep together and how each part adds to the overall sound.
          ]
        terms: orchestra, orchestral, instrument families, string section, brass section, peter and the wolf, carnival of the animals, young
          person's guide, proms, family concert, lunchtime concert, live music, symphony hall, albert hall, bridgewater hall, halle, lso,
          cbso, philharmonic, philharmonia, bach to baby, ten pieces, timpani, baton, busker, bandstand, name the instrument, maestro,
          evensong, symphony orchestra, woodwind section, percussion section, chamber music, concert hall, orchestral instruments
        weak: concert, conductor, instrument, interval
        pairs:
          prompt: Match each instrument to its family.
          items:
            - [cello, strings]
            - [oboe, woodwind]
            - [trumpet, brass]
            - [timpani, percussion]
      - id: composers
        name: composers and classical music
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Listening to the work of composers involves noticing melody, mood and the way a piece unfolds.',
            'Classical music has changed over the centuries, with each period favouring its own forms and instruments.',
            Knowing when and why a piece was written helps a listener make sense of its style.
          ]
        terms: >-
          composer, classical music, classic fm, radio 3, mozart, beethoven, bach, handel, vivaldi, haydn, chopin, tchaikovsky, debussy,
          elgar, holst, grieg, stravinsky, prokofiev, saint-saens, britten, vaughan williams, purcell, brahms, schubert, florence price,
          steve reich, symphony, concerto, sonata, overture, opera, aria, fugue, mountain king, ode to joy, planets suite, 1812, magic
          flute, bolero, fantasia, lark ascending, flight of the bumblebee, brandenburg, mendelssohn, dvorak, rachmaninov, shostakovich,
          mussorgsky, rossini, gershwin, clara schumann, pachelbel, wagner, verdi, liszt, mahler, sibelius, puccini, bizet, ravel, satie,
          schumann, bernstein, copland, john cage, philip glass, anna meredith, coleridge-taylor, requiem, cantata, oratorio, nocturne,
          waltz, minuet, prelude, libretto
        weak: baroque, classical, nutcracker, four seasons, movement, romantic, minimalism
        pairs:
          prompt: Match each composer to a piece.
          items:
            - [Vivaldi, The Four Seasons]
            - [Holst, The Planets]
            - [Tchaikovsky, The Nutcracker]
            - [Mozart, The Magic Flute]
            - [Handel, Messiah]
        order:
          prompt: Put these composers in order of birth, earliest first.
          items: [Bach, Mozart, Beethoven, Tchaikovsky, Britten]
      - id: popular-music
        name: popular, stage and film music
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Popular styles of music can be told apart by their rhythms, instruments and ways of using the voice.',
            Listening closely to songs and soundtracks reveals how they are structured and how they create a mood.,
            'Musical styles borrow from one another, so comparing recordings shows how each has developed over time.'
          ]
        terms: >-
          jazz, twelve bar blues, 12 bar blues, rock and roll, motown, reggae, hip hop, punk, britpop, heavy metal, grime, k-pop, pop music,
          beatles, abba, bowie, elvis, bob marley, taylor swift, ed sheeran, freddie mercury, bohemian rhapsody, louis armstrong, ella
          fitzgerald, miles davis, stevie wonder, soundtrack, film score, film music, john williams, hans zimmer, musical theatre, show
          tunes, eurovision, vinyl, record player, playlist, cover version, ragtime, glastonbury festival, rock music, rap music, country
          music, electronic music, michael jackson, billie eilish, cast recording, music genre, scat singing, ska, funk, soul music, techno,
          house music, drum and bass, indie, queen band, nirvana band, oasis band, coldplay, adele, stormzy, beyonce, hendrix, metallica,
          ac/dc, led zeppelin, pink floyd, elton john, dolly parton, aretha, nina simone, duke ellington, hamilton soundtrack
        weak: >-
          album, blues, rock, pop, genre, spotify, hamilton, wicked, disco, listened
        pairs:
          prompt: Match each style to the place where it began.
          items:
            - [reggae, Jamaica]
            - [jazz, New Orleans]
            - [Motown, Detroit]
            - [hip hop, New York]
            - [grime, London]
      - id: world-music
        name: musical traditions around the world
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Musical traditions around the world each have their own instruments, rhythms and ways of being passed on.',
            'Traditional music is often learnt by ear and tied to dancing, work or community celebrations.',
            Comparing music from different places shows the many ways that melody and rhythm can be organised.
          ]
        terms: world music, folk music, folk song, folk session, gamelan, samba band, samba drumming, steel pan, steel drum, steelpan, calypso,
          african drumming, taiko, sitar, tabla, raga, tala, dhol, didgeridoo, kalimba, mbira, kora, bodhran, jigs and reels, ceilidh band,
          klezmer, mariachi, panpipes, pan pipes, erhu, koto, oud, gospel choir, afrobeat, bossa nova, throat singing, womad, ravi shankar,
          surdo, agogo, traditional music, indian classical, bollywood music, talking drum, son clave, balalaika, folk tune
        weak: folk, samba, bhangra, flamenco, gospel, jig
        pairs:
          prompt: Match each instrument or ensemble to its home.
          items:
            - [sitar, India]
            - [gamelan, Indonesia]
            - [steel pan, Trinidad and Tobago]
            - [taiko, Japan]
            - [didgeridoo, Australia]
