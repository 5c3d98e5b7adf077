# Model-written.
subject: computing
strands:
  - name: Computer science
    topics:
      - id: general
        name: computing
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Computing covers how digital systems work, how they are programmed and how to use them responsibly.',
            'Work with computers involves breaking a task into steps, choosing suitable tools and checking the result.',
            Understanding technology means knowing what a device is doing as well as how to operate it.
          ]
        terms: >-
          computing, computer science, comp sci, ict, computer skills, coding, programming, coder, programmer, code club, coderdojo, code
          ninjas, hour of code, code.org, codecademy, freecodecamp, craig n dave, craig and dave, isaac computer science, teach computing,
          barefoot computing, purple mash, bebras, idea award, cs50, digital skills, digital maker badge, hackathon, j277, tech club, icdl,
          computing lesson, coding club, coding class, coding camp, code kingdoms, digital leader, digital devices, information technology
        weak: >-
          computer, code, laptop, tech, technology, digital, program, app, device, tablet
      - id: algorithms
        name: algorithms
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            An algorithm is a precise set of steps that completes a task when followed in order.,
            'Designing algorithms involves breaking a problem down, spotting repetition and predicting what each instruction will do.',
            'Different sets of steps can solve the same problem, and some are more efficient than others.'
          ]
        terms: >-
          algorithm, flowchart, flow chart, pseudocode, pseudo code, computational thinking, bubble sort, merge sort, insertion sort, binary
          search, linear search, trace table, unplugged coding, cs unplugged, pretend robot, human robot, programmed me, sandwich robot,
          precise instructions, exact instructions, hello ruby, robot turtles, lightbot, turing tumble, sorting network, big o, shortest
          path, if then, sorting algorithm, searching algorithm, sequence of commands, flowgorithm, pattern recognition, dijkstra,
          decomposition and abstraction, sequence of instructions, step by step instructions
        weak: instructions, sequence, decomposition, abstraction, step by step, command
        order:
          prompt: Put these steps for making a program in order.
          items: [understand the problem, plan the steps, write the code, test the finished code]
      - id: block-coding
        name: block-based coding
        stages: [ks1, ks2, ks3]
        involves:
          [
            Block-based coding builds programs by joining commands that control what happens and in what order.,
            'Loops, events and conditions let a short program repeat actions and respond to the person using it.',
            Making a program from blocks involves running it often and adjusting it until it behaves as planned.
          ]
        terms: >-
          scratch project, on scratch, in scratch, scratch game, scratchjr, scratch jr, scratch junior, sprite, green flag, forever loop,
          repeat block, repeat until, broadcast message, blockly, block coding, coding blocks, tynker, kodable, codespark, code spark,
          makecode, hopscotch app, osmo coding, 2code, rapid router, code for life, griffpatch, if block, score variable, app inventor, code
          karts, nested loop, scratch animation, scratch cat, when clicked, sprite costume, event block, code blocks, scratch coding,
          costumes, when key pressed, count-controlled, condition-controlled, blocks of code
        weak: scratch, block, loop, backdrop, clone, variable
        pairs:
          prompt: Match each coding word to its meaning.
          items:
            - [loop, repeats instructions]
            - [variable, stores a value]
            - [sprite, a character on the screen]
            - [bug, a mistake in a program]
      - id: text-programming
        name: text-based programming
        stages: [ks2, ks3, ks4]
        involves:
          [
            Text-based programming involves writing exact instructions in a language with strict rules about how they are typed.,
            'Programs store information in variables and use conditions, loops and functions to act upon it.',
            Writing code means dividing a task into small parts and testing each before combining them.
          ]
        terms: >-
          python code, python program, python script, in python, python turtle, pygame, javascript, java, c++, c#, lua, swift playgrounds,
          thonny, replit, trinket, vs code, vscode, pycharm, github, git, for loop, while loop, if statement, elif, if else, print
          statement, hello world, subroutine, data type, concatenation, recursion, object oriented, codecombat, discord bot, compiler,
          source code, text adventure, user input, parameter, api, advent of code, wrote a program, wrote some code, lines of code, python
          project, learning python, mu editor, edublocks, tkinter, jupyter, integer and string, string handling, boolean operator, array
          index, function call, procedure, iteration, selection statement, ide, typescript, rust language, ruby code, php, kotlin, bash
          script, powershell, compile, interpreter, assembly language, high-level language
        weak: >-
          python, function, variable, string, array, list, script, syntax, integer, library, class, input, output
        pairs:
          prompt: Match each data type to an example.
          items:
            - [integer, '42']
            - [string, '"hello"']
            - [Boolean, 'True']
            - [float, '3.14']
      - id: debugging
        name: testing and debugging
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            Debugging involves comparing what a program does with what was intended and tracking down the difference.,
            Finding a fault in code calls for reading errors carefully and changing one thing at a time.,
            Testing a program means trying ordinary and unusual inputs to check that it behaves correctly.
          ]
        terms: debug, debugging, debugger, syntax error, logic error, runtime error, error message, traceback, fix the bug, fixed a bug, bug in the
          code, bug in his code, bug in her code, indentation, infinite loop, test data, boundary data, erroneous data, breakpoint, stack
          overflow, off by one, unit test, input validation, wouldn't run, won't compile, missing bracket, rubber duck, troubleshoot, find
          the bug, found the bug, fix the code, fixed the code, test plan, name error, type error, error in the code
        weak: bug, error, crash, glitch, test
        pairs:
          prompt: Match each term to its meaning.
          items:
            - [syntax error, breaks the rules of the language]
            - [logic error, runs but gives the wrong result]
            - [infinite loop, repeats without ever stopping]
            - [test data, inputs chosen to check a program]
      - id: robotics
        name: robots and physical computing
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Physical computing uses programs to control real things, such as lights, motors and moving robots.',
            'Programming a device involves planning a sequence, trying it out and correcting it from what happens.',
            'Sensors give a program information about its surroundings, and outputs let it act in response.'
          ]
        terms: >-
          beebot, bee-bot, bee bot, blue-bot, botley, cubetto, code-a-pillar, sphero, ozobot, dash robot, mbot, microbit, micro:bit, micro
          bit, arduino, raspberry pi, pi pico, gpio, makey makey, crumble controller, mindstorms, spike prime, lego boost, wedo, first lego
          league, vex, robotics, line following, ultrasonic sensor, accelerometer, floor robot, robot mouse, coding critters, esp32,
          microcontroller, programmed the robot, edison robot, marty the robot, circuit playground, neopixel, kitronik, servo code,
          programmable, forward forward, arrows on
        weak: >-
          robot, sensor, servo, led, breadboard, drone
        pairs:
          prompt: Match each part to its job.
          items:
            - [light sensor, detects brightness]
            - [motor, makes something move]
            - [buzzer, makes a sound]
            - [LED, gives out light]
            - [button, detects a press]
      - id: game-design
        name: making computer games
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Making a computer game involves setting rules, building a world and deciding how it responds to the player.',
            'Game design moves through building, play-testing and adjusting until each part works as it should.',
            Interactive worlds rely on triggers and conditions that link a player's actions to what happens next.
          ]
        terms: >-
          roblox studio, obby, unity engine, in unity, godot, unreal engine, gamemaker, game maker, gdevelop, rpg maker, kodu, bloxels, game
          builder garage, mario maker, makecode arcade, game jam, game dev, level design, platformer, hitbox, collision detection, npc,
          redstone, command block, minecraft education, minecraft mod, modding, mcreator, datapack, twine game, pico-8, playtest, own video
          game, respawn, fortnite creative, own computer game, game engine, game mechanics, tilemap, gdscript, own game on, made a game,
          game level, power-up, high score, spawn, enemies, side scroller, roblox game
        weak: minecraft, roblox, unity, mod, level, video game
      - id: binary-and-logic
        name: binary and logic
        stages: [ks3, ks4]
        involves:
          [
            'Computers represent numbers, text, pictures and sound as patterns made from just two digits, 0 and 1.',
            Binary and logic explain how simple on and off signals can store information and make decisions.,
            'Working at the level of bits involves following exact rules to convert, combine and compare values.'
          ]
        terms: binary, denary, hexadecimal, hex code, bits and bytes, byte, kilobyte, megabyte, gigabyte, terabyte, ascii, unicode, logic gate, and
          gate, or gate, not gate, xor, nand, truth table, boolean, binary shift, two's complement, ones and zeros, 1s and 0s, bitmap,
          colour depth, sample rate, lossy, lossless, run length encoding, huffman, half adder, parity bit, 8 bit, base 2, binary number,
          binary code, binary addition, character set, logic circuit, data representation, bit depth
        weak: bit, pixel, hex, compression, resolution, overflow, nibble
        pairs:
          prompt: Match each binary number to its value.
          items:
            - ['0001', one]
            - ['0010', two]
            - ['0101', five]
            - ['1000', eight]
            - ['1111', fifteen]
        order:
          prompt: Put these units in order, smallest first.
          items: [bit, byte, kilobyte, megabyte, gigabyte]
      - id: hardware
        name: how computers work
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'A computer takes input, processes it, stores information and produces output, using parts with different jobs.',
            'Hardware is the physical equipment in a computer, and software is the instructions that make it useful.',
            'Understanding a computer system involves knowing how its processor, memory and storage work with one another.'
          ]
        terms: >-
          cpu, gpu, motherboard, graphics card, ssd, hard drive, processor, heatsink, thermal paste, psu, pc build, built a pc, gaming pc,
          operating system, linux, ubuntu, bios, device driver, von neumann, fetch decode execute, clock speed, input device, output device,
          peripheral, hardware, software, embedded system, virtual machine, command line, rom, secondary storage, museum of computing,
          computing history, ada lovelace, babbage, defragment, inside a computer, computer parts, parts of a computer, alu, control unit,
          utility software, touchscreen, memory and storage, register, microchip, monitor and mouse, install windows, reinstall, firmware,
          usb, hdmi, desktop
        weak: >-
          ram, memory, cache, monitor, pc, install, terminal, alan turing, printer
        pairs:
          prompt: Match each part of a computer to its job.
          items:
            - [processor, carries out instructions]
            - [RAM, holds data in use for now]
            - [hard drive, keeps files when the power is off]
            - [monitor, shows the output]
            - [keyboard, enters text]
      - id: networks
        name: networks and the internet
        stages: [ks2, ks3, ks4]
        involves:
          [
            Networks connect devices so that they can share information by following agreed rules called protocols.,
            'The internet carries data in small packets between computers, supporting services such as websites and messaging.',
            Understanding a network involves tracing how a message travels from one device to another and back.
          ]
        terms: >-
          router, wifi, wi-fi, ethernet, ip address, dns, tcp, http, https, lan, wan, data packet, packet switching, network topology, star
          topology, mac address, bandwidth, broadband, fibre optic, modem, world wide web, berners-lee, how the internet works, data centre,
          cloud storage, client server, minecraft server, port forwarding, bluetooth, latency, undersea cable, network switch, url, peer to
          peer, local area network, wireless network, access point, network cable, web server, traceroute, isp, hub and switch
        weak: >-
          internet, network, server, protocol, packet, ping, cloud
        pairs:
          prompt: Match each term to its meaning.
          items:
            - [router, passes data between networks]
            - [IP address, identifies a device on a network]
            - [browser, displays web pages]
            - [packet, a small piece of a message]
      - id: artificial-intelligence
        name: artificial intelligence
        stages: [ks2, ks3, ks4]
        involves:
          [
            Machine learning systems find patterns in examples and use those patterns to make predictions about new cases.,
            Using artificial intelligence sensibly involves checking its output and asking what data it learnt from.,
            The results an automated system gives depend on the quality and range of its training examples.
          ]
        terms: artificial intelligence, ai, machine learning, teachable machine, neural network, training data, chatbot, chatgpt, large language
          model, image recognition, facial recognition, voice assistant, deepfake, turing test, self-driving, recommendation algorithm,
          generative ai, ai generated, classifier, quick draw, ai for oceans, algorithmic bias, trained a model, speech recognition, ai
          model, ai image, ai tool, copilot, machine learning for kids, computer vision, prompt engineering
        weak: alexa, siri, prompt, model, bias
  - name: Information technology
    topics:
      - id: computer-skills
        name: everyday computer skills
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Everyday computer skills include using a keyboard and pointer, and saving work where it can be found again.',
            'Creating digital documents involves entering content, arranging it clearly and editing it without starting over.',
            'Confident use of a device comes from knowing its menus, shortcuts and ways of organising files.'
          ]
        terms: >-
          touch typing, touch type, typing, dance mat typing, typingclub, typing club, nitro type, ttrs typing, home row, wpm, words per
          minute, qwerty, mouse skills, trackpad, double click, right click, drag and drop, copy and paste, keyboard shortcut, ctrl, caps
          lock, space bar, microsoft word, word document, word processor, google docs, powerpoint, google slides, slideshow, slide
          transition, save a file, files and folders, usb stick, email attachment, log in, screenshot, chromebook, google drive, keyboard
          skills, google doc, file management, bold and underline, spellcheck, typesy, desktop icon, cursor, shift key, backspace, file
          name, attachment, upload, download, undo, formatting
        weak: >-
          keyboard, mouse, font, folder, file, slides, type, print, email, ipad, document, click
        pairs:
          prompt: Match each Windows shortcut to its job.
          items:
            - [Ctrl and C, copy]
            - [Ctrl and V, paste]
            - [Ctrl and Z, undo]
            - [Ctrl and S, save]
      - id: data
        name: spreadsheets and databases
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Spreadsheets and databases organise information in rows and columns so it can be sorted, searched and summarised.',
            Working with digital data involves entering it consistently and using formulas or queries to answer questions.,
            A well-structured table lets software recalculate results and redraw charts whenever the information in it changes.
          ]
        terms: spreadsheet, excel, google sheets, cell reference, autosum, sum formula, vlookup, countif, pivot table, conditional formatting,
          autofill, database, sql, select from where, primary key, foreign key, records and fields, branching database, flat file,
          relational database, csv, data logger, data logging, google forms, sort and filter, microsoft access, airtable, data entry, rows
          and columns, spreadsheet formula, excel formula, data validation, libreoffice calc, database query, drop down list
        weak: cell, formula, data, query, table, field, filter, column
        pairs:
          prompt: Match each spreadsheet word to its meaning.
          items:
            - [cell, a single box]
            - [row, a line of boxes going across]
            - [column, a line of boxes going down]
            - [formula, an instruction to calculate]
      - id: digital-media
        name: creating digital media
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Creating digital media involves capturing or making content, then editing and combining it for an audience.',
            'Editing software allows pictures, video and sound to be trimmed, layered and rearranged without losing the original.',
            A digital project moves from planning through editing to exporting in a format other people can open.
          ]
        terms: >-
          video editing, edit a video, edited a video, imovie, capcut, davinci resolve, premiere pro, green screen, chroma key, stop motion
          studio, stop motion app, frame rate, keyframe, voiceover, youtube channel, thumbnail, obs, screen recording, vlog, canva,
          photoshop, gimp, photo editing, inkscape, vector graphic, 3d modelling, book creator, gif, export the video, footage, ms paint,
          tux paint, imedia, jump cut, title screen, onion skinning, lumafusion, kinemaster, shotcut, photopea, audio editing, flipaclip,
          animate, edited the video, transitions, clips, subtitles added, podcast editing, layers and filters, blender 3d
        weak: >-
          stop motion, animation, blender, tinkercad, podcast, edit, video, layers, render, audacity, frames
      - id: web-design
        name: making websites
        stages: [ks2, ks3, ks4]
        involves:
          [
            'Making a website involves structuring content into pages, styling them and linking them so visitors can navigate.',
            'Web pages separate their content from their appearance, which allows a design to be changed consistently.',
            Designing for the web means considering who will visit and checking pages on different screens.
          ]
        terms: html, css, web design, web page, webpage, own website, built a website, made a website, homepage, hyperlink, nav bar, navigation bar,
          stylesheet, div, html tag, flexbox, wordpress, wix, google sites, neocities, domain name, web hosting, inspect element, w3schools,
          wireframe, responsive design, alt text, front end, bootstrap, user interface, web developer, web development, landing page,
          squarespace, codepen, site map, embed a video
        weak: website, site, link, tag, blog
        pairs:
          prompt: Match each HTML tag to what it makes.
          items:
            - [h1, a main heading]
            - [p, a paragraph]
            - [img, an image]
            - [a, a link]
  - name: Digital literacy
    topics:
      - id: online-safety
        name: online safety and security
        stages: [ks1, ks2, ks3, ks4]
        involves:
          [
            'Staying safe online involves protecting personal information, recognising suspicious messages and knowing how to get help.',
            'Digital security relies on strong passwords, up-to-date software and care over what is opened or shared.',
            Responsible use of technology includes understanding who can see information and how long it may last.
          ]
        terms: >-
          online safety, internet safety, e-safety, esafety, strong password, password manager, passphrase, two factor, 2fa, phishing, scam
          email, scam text, malware, ransomware, computer virus, antivirus, firewall, encryption, cyber security, cybersecurity, cyberfirst,
          cyber explorers, hacker, hacking, privacy settings, digital footprint, interland, internet legends, thinkuknow, smartie the
          penguin, safer internet day, pop-up, free robux, social engineering, brute force, sql injection, vpn, computer misuse act, cyber
          attack, ddos, spyware, trojan virus, secure password, data breach, software update, username, cyber, scammer, captcha, cookies
          and, personal data, gdpr, data protection
        weak: password, scam, privacy, personal information, online, cipher, cookies
        pairs:
          prompt: Match each term to its meaning.
          items:
            - [phishing, fake messages that ask for details]
            - [malware, software made to cause harm]
            - [firewall, filters network traffic]
            - [encryption, scrambles data to keep it private]
      - id: searching
        name: searching and judging online information
        stages: [ks2, ks3, ks4]
        involves:
          [
            Searching online involves choosing precise keywords and understanding why some results appear ahead of others.,
            'Judging digital content means checking who made it, when it was published and whether other sources agree.',
            'Using material found online carries responsibilities, including respecting copyright and giving credit to its creator.'
          ]
        terms: search engine, search term, search results, keyword search, advanced search, kiddle, swiggle, duckduckgo, sponsored result, page
          rank, web crawler, reverse image search, reliable website, trustworthy website, fake website, tree octopus, clickbait, creative
          commons, copyright, royalty free, open source, browser tab, web browser, address bar, bookmark a page, seo, filter bubble, search
          filters, web search, internet search, search operators, image licence, safe search
        weak: google, search, wikipedia, browser, fake news, keyword
