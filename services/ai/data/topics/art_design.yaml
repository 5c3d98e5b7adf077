# Model-written.
subject: art_design
strands:
  - name: Art and design
    topics:
      - id: general
        name: art and design
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Art and design covers making images and objects, and looking closely at the work of other artists.
          - Work in art turns an idea into something visible through choices of material, colour, line and shape.
          - Making art involves trying out materials and techniques, then deciding which best suit the idea in mind.
        terms: >-
          art, artwork, art class, art club, art lesson, art group, art tutor, art and design, arts and crafts, arts award, gcse art, fine
          art, art foundation, accessart, artventure, art for kids hub, art ninja, art attack, draw with rob, tate kids, artful parent, art
          hub, artist badge, art supplies, art box, art kit, art workshop, art competition, cass art, crayola, arty, art studio, young
          artists summer show, bbc bitesize art, process art, artistic, artsy
        weak: >-
          creative, picture, masterpiece, studio, artist, hobbycraft, piece
      - id: drawing
        name: drawing
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Drawing involves controlling line, shape and tone to record what is seen, remembered or imagined.
          - Different pencils, pens and pressures give different marks, from faint outlines to deep areas of shadow.
          - Light and shade in a drawing make a flat shape look solid, and marks can suggest texture.
        terms: >-
          drawing, sketch, doodle, shading, cross hatching, crosshatch, hatching lines, stippling, charcoal, graphite, 2b, 4b, 6b, hb
          pencil, putty rubber, blending stump, fineliner, pen and ink, continuous line, blind contour, contour drawing, gesture drawing,
          negative space, tonal, tonal scale, oil pastel, soft pastel, chalk pastel, conte, pencil crayon, coloured pencil, felt tip, how to
          draw, draw along, zentangle, grid method, line drawing, scraperboard, scratch art, sgraffito, derwent, prismacolor, light and
          shade, chiaroscuro, mark making, pencil drawing, outline and shade, biro drawing, highlights and shadows, sketchpad, sketch pad,
          pencils and, felt pens, sharpies
        weak: >-
          draw, drew, drawn, pencil, pastel, outline, tone, shadow, smudge, trace, highlight, line, texture
        pairs:
          prompt: Match each drawing technique to its meaning.
          items:
            [
              [hatching, shading with parallel lines],
              [stippling, shading with dots],
              [blending, smudging tones together],
              [outline, a line around the edge]
            ]
        order:
          prompt: Put these pencils in order, starting with the hardest.
          items: [4H, 2H, HB, 2B, 6B]
      - id: painting
        name: painting
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Painting involves choosing colours and brushes, and controlling how thickly or thinly the paint goes on.
          - Watercolour, acrylic and poster paint each behave differently, so layering and drying time affect the result.
          - A painting is often built up in stages, from broad areas of background to the finest details.
        terms: >-
          painting, paint, watercolour, water colour, acrylic, gouache, oil paint, poster paint, ready mix paint, powder paint, paintbrush,
          brushstroke, brush stroke, brushwork, easel, canvas, palette knife, impasto, underpainting, wet on wet, wet on dry, colour wash,
          dry brush, masking fluid, wax resist, brusho, acrylic pour, paint pouring, paint by numbers, bob ross, rock painting, pebble
          painting, splatter, blow painting, paint stick, winsor and newton, gesso, warhammer painting, citadel paint, face painting, glass
          painting, tempera, watercolor, daub, glaze layers
        weak: >-
          brush, palette, wash, layer, ink, sponge, varnish, background, oils
        pairs:
          prompt: Match each painting word to its meaning.
          items: [[easel, a stand for a picture], [palette, a surface for mixing paint], [wash, a thin watery layer], [impasto, very thick paint]]
      - id: colour
        name: colour mixing
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Work on colour involves mixing primary colours into new ones and making them lighter or darker.
          - The colour wheel shows which colours sit comfortably together and which stand out against each other.
          - Artists choose warm, cool or contrasting colours to set a mood and direct the viewer's eye.
        terms: >-
          colour mixing, mixing colours, mix colour, colour wheel, primary colour, secondary colour, tertiary colour, complementary colour,
          analogous colour, harmonious colour, warm colour, cool colour, cold colour, colour theory, tint, tints and shades, hue,
          monochrome, monochromatic, ombre, colour palette, colour scheme, colour chart, colour swatch, skin tone, limited palette, ochre,
          burnt sienna, ultramarine, cadmium, natural pigment, mouse paint, make purple, make orange, make green, blue and yellow, red and
          yellow, red and blue, adding white, shades of, magenta, cyan, crimson, violet
        weak: >-
          colour, shade, pigment, saturation, contrast, gradient, blend, turquoise, purple, vivid
        pairs:
          prompt: Match each paint mixture to the colour it makes.
          items: [[red and yellow, orange], [blue and yellow, green], [red and blue, purple], [red and white, pink], [black and white, grey]]
      - id: early-mark-making
        name: colouring and mark making
        stages: [eyfs, ks1]
        involves:
          - Colouring and mark making involve gripping a tool and guiding it to leave lines, dots and patches.
          - Crayons, chalks, fingers and sponges each leave a different kind of mark on a surface.
          - Free mark making shows how the speed and pressure of a movement change the mark it leaves.
        terms: >-
          finger painting, finger paint, handprint, hand print, footprint picture, crayon, wax crayon, colouring, colouring in, colouring
          book, colouring sheet, scribble, pavement chalk, chunky chalk, chalk picture, dot marker, dabber, bingo dabber, aquadoodle, magna
          doodle, etch a sketch, messy play, puffy paint, bubble painting, marble painting, butterfly painting, sponge painting, ice
          painting, mud painting, magic painting, mister maker, glitter, glitter glue, bath crayon, inside the lines, gel pen, stencil,
          spirograph
        weak: >-
          chalk, sticker, swirl, squiggle, messy, splodge, dab, tuff tray, coloured
      - id: portraits
        name: portraits and figures
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Portrait and figure work involves judging proportion and placing features so that a subject is recognisable.
          - Expression, pose and background can tell a viewer about the character and mood of a sitter.
          - Faces and bodies are often built from simple shapes and guidelines before any detail is added.
        terms: >-
          portrait, self portrait, portraiture, figure drawing, life drawing, drawing faces, drawing hands, drawing eyes, facial proportion,
          proportions of the face, loomis method, wooden mannequin, sitter, likeness, caricature, silhouette, three quarter view,
          foreshortening, portrait artist of the year, frida kahlo, kahlo, arcimboldo, modigliani, kehinde wiley, lucian freud, julian opie,
          chuck close, holbein, rembrandt, vermeer, girl with a pearl earring, mona lisa, jenny saville, lynette yiadom-boakye, pet portrait
        weak: >-
          pose, profile, face, mirror, proportion, expression, figure, features
        pairs:
          prompt: Match each portrait word to its meaning.
          items:
            [
              [self-portrait, a picture of the artist],
              [profile, a face seen from the side],
              [sitter, the person who poses],
              [caricature, a likeness with exaggerated features]
            ]
      - id: still-life
        name: still life and observational work
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Observational work involves looking closely at real objects and recording their shapes, textures and shadows.
          - A still life depends on how objects are arranged and on the direction of the light.
          - Working from life means comparing sizes and angles repeatedly instead of relying on memory alone.
        terms: >-
          still life, observational drawing, from observation, drawing from life, from life, fruit bowl, bowl of fruit, vase of flowers,
          botanical illustration, botanical drawing, natural forms, vanitas, memento mori, morandi, cezanne, georgia o'keeffe, o'keeffe,
          wayne thiebaud, sarah graham, marianne north, ernst haeckel, karl blossfeldt, viewfinder, cast shadow, drapery, photorealism,
          hyperrealism, close up study, pencil study, tonal study, wildlife art, animal drawing, drawing what you see, dutch masters, flower
          painting
        weak: >-
          vase, ellipse, arrangement, realistic, study, jug, shell, reflection, detail
      - id: landscape
        name: landscape and perspective
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Landscape and perspective work involves arranging foreground, middle ground and background to suggest depth on flat paper.
          - Distant things look smaller and paler, and parallel edges seem to meet at a vanishing point.
          - Picturing a place means choosing a viewpoint and deciding how to show its light and space.
        terms: >-
          landscape painting, seascape, cityscape, townscape, one point perspective, two point perspective, three point perspective,
          perspective drawing, vanishing point, horizon line, foreground, middle ground, midground, aerial perspective, plein air, urban
          sketching, constable painting, john constable, hay wain, jmw turner, fighting temeraire, lowry, matchstick men, hokusai, great
          wave, hockney, canaletto, stephen wiltshire, hundertwasser, gaudi, zaha hadid, architectural drawing, sunset painting, landscape
          artist of the year, alfred wallis, ravilious
        weak: >-
          perspective, landscape, horizon, skyline, sunset, view, depth, turner, constable, architecture, architect
        pairs:
          prompt: Match each word to its meaning.
          items:
            [
              [foreground, the nearest part of a scene],
              [background, the furthest part of a scene],
              [horizon, where land meets sky],
              [seascape, a picture of the sea]
            ]
      - id: printmaking
        name: printmaking
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Printmaking involves preparing a surface, covering it with ink or paint and transferring the image by pressure.
          - A printing block can repeat one image many times, and each print comes out reversed.
          - The look of a print depends on the surface, the amount of ink and the pressure used.
        terms: >-
          printmaking, lino, lino cut, linocut, lino print, reduction print, monoprint, mono print, monotype, gelli plate, gel plate,
          collagraph, etching, drypoint, intaglio, woodcut, woodblock, block print, relief print, screen print, screenprint, brayer, ink
          roller, printing ink, potato print, leaf print, apple print, polystyrene print, press print, rubber stamp, ink pad, bark rubbing,
          leaf rubbing, brass rubbing, frottage, marbling, suminagashi, cyanotype, sun print, hapa zome, risograph, angie lewin
        weak: >-
          print, stamp, roller, gouge, rubbing, ink, squeegee, inked
        order:
          prompt: Put the steps of a lino print in order.
          items: [draw the design, cut the lino, roll on the ink, press the paper on, peel off the print]
      - id: clay
        name: clay and pottery
        stages: [eyfs, ks1, ks2, ks3, ks4]
        involves:
          - Working with clay and dough involves pinching, rolling, joining and smoothing a soft material into a form.
          - Modelling materials take impressions easily, so tools and fingers can add pattern and texture to a surface.
          - Pottery calls for even walls and firm joins, because clay shrinks and can crack as it dries.
        terms: >-
          clay, air dry clay, air drying clay, pottery, ceramics, pinch pot, coil pot, thumb pot, slab pot, slab building, potter's wheel,
          pottery wheel, throwing on the wheel, kiln, bisque, raku, underglaze, score and slip, leather hard, earthenware, stoneware,
          porcelain, terracotta, polymer clay, fimo, sculpey, plasticine, playdough, play dough, play doh, playdoh, salt dough, pottery
          cafe, pottery throw down, clarice cliff, grayson perry, emma bridgewater, wedgwood, bernard leach, clay tile, kate malone
        weak: >-
          glaze, slip, pot, fired, coil, mould, tile, potter
        order:
          prompt: Put the steps of making a glazed pot in order.
          items: [shape the clay, let it dry, fire it for the first time, add the glaze, fire it again]
      - id: sculpture
        name: sculpture
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Sculpture involves shaping, carving or assembling materials into a form that can be seen from every side.
          - Three-dimensional art depends on balance, scale and surface, as well as the space around the piece.
          - Sculptors choose materials for how they bend, hold weight and catch the light once they are finished.
        terms: >-
          sculpture, sculpt, sculptor, papier mache, paper mache, modroc, mod roc, plaster of paris, plaster cast, armature, maquette, wire
          sculpture, chicken wire, soap carving, stone carving, foil figure, assemblage, installation art, found object, kinetic art, henry
          moore, barbara hepworth, hepworth, giacometti, antony gormley, gormley, angel of the north, calder, rodin, anish kapoor, louise
          bourgeois, rachel whiteread, oldenburg, sculpture park, sculpture trail, kelpies, mask making, willow sculpture, 3d art, bas
          relief, sand sculpture, figurine, statue making, modelling clay, carve soap, sculptural, relief tile
        weak: >-
          statue, carve, mask, wire, bust, plaster, bronze, installation, form, model
        pairs:
          prompt: Match each sculpture word to its meaning.
          items:
            [
              [armature, an inner support frame],
              [maquette, a small trial model],
              [carving, cutting material away],
              [casting, pouring into a mould]
            ]
      - id: collage
        name: collage and mosaic
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Collage and mosaic involve selecting small pieces and arranging them so that they form one picture.
          - Layering papers and other materials brings together contrasting colours and textures on a single surface.
          - Pieces can be moved about to try different compositions before anything is finally stuck down.
        terms: >-
          collage, mosaic, tesserae, mixed media, photomontage, montage, decoupage, decopatch, tissue paper, crepe paper, torn paper,
          cutting and sticking, cut and stick, pritt stick, pva, glue stick, mod podge, washi tape, scrapbook, junk journal, matisse, cut
          outs, hannah hoch, romare bearden, kurt schwitters, suncatcher, sun catcher, stained glass, cellophane, sequin, googly eyes,
          magazine cuttings, pasta picture, diamond art, sand art, contact paper
        weak: >-
          glue, sticking, scraps, torn, magazine, cotton wool, feathers, overlap, layered
      - id: craft
        name: paper craft and decoration
        stages: [eyfs, ks1, ks2, ks3]
        involves:
          - Decorative craft involves cutting, folding and arranging materials with care to make something pleasing to look at.
          - Craft work calls for choices about colour and pattern, along with steady control of simple tools.
          - Making a decoration means following steps in order while adding personal choices of shape and finish.
        terms: >-
          craft, crafting, paper craft, papercraft, origami, kirigami, quilling, paper crane, paper snowflake, paper chain, paper flower,
          paper plate, card making, handmade card, christmas decoration, bauble, garland, wreath, pom pom, pompom, pipe cleaner, hama beads,
          aquabeads, perler, loom bands, friendship bracelet, jewellery making, beading, dreamcatcher, dream catcher, egg decorating,
          pumpkin carving, baker ross, toucan box, paper making, bookbinding, shrink plastic, resin art, pyrography, candle making, string
          art, paper lantern, cut out shapes, tissue, sparkly, bunting, felt shapes, paper folding
        weak: >-
          decorate, decoration, beads, fold, bracelet, necklace, lantern, ribbon, bookmark, scissors
      - id: textile-art
        name: pattern and textile art
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Pattern and textile art involve combining colour, texture and repeated motifs across fabric, thread or paper.
          - A motif can be repeated, turned or reflected to cover a surface with a continuous design.
          - Dyeing, weaving and felting each give fibres a different colour, texture and sense of rhythm.
        terms: >-
          tie dye, tiedye, batik, shibori, silk painting, fabric paint, fabric pen, natural dye, wet felting, needle felting, felting,
          weaving, paper weaving, peg loom, wall hanging, warp and weft, macrame, textile art, god's eye, repeat pattern, repeating motif,
          surface pattern, half drop, william morris, wallpaper design, orla kiely, marimekko, anni albers, faith ringgold, paisley,
          mandala, celtic knot, kente, adinkra, mehndi, henna design, fashion illustration, fashion sketch, tjanting, arts and crafts
          movement
        weak: >-
          motif, dye, loom, pattern, tapestry, wove, tartan, rangoli, wallpaper
        pairs:
          prompt: Match each textile technique to its meaning.
          items:
            [
              [batik, resisting dye with wax],
              [tie-dye, binding cloth before dyeing],
              [weaving, passing threads over and under],
              [felting, matting wool fibres together]
            ]
      - id: nature-art
        name: art from natural materials
        stages: [eyfs, ks1, ks2]
        involves:
          - Art from natural materials involves gathering things outdoors and arranging them by colour, size and shape.
          - Leaves, stones and sticks offer textures and colours that change with the place and the season.
          - Outdoor art is often temporary, so its setting and the weather become part of the piece.
        terms: >-
          land art, nature art, andy goldsworthy, goldsworthy, richard long, transient art, ephemeral art, loose parts picture, leaf art,
          leaf man, leaf crown, leaf picture, leaf collage, nature mandala, nature collage, nature craft, nature weaving, nature paintbrush,
          pressed flower, flower press, flower crown, petal picture, beach art, pebble art, stone balancing, driftwood, sea glass, shell
          picture, stick picture, clay face, tree spirit, berry ink, oak gall ink, james brunt, pine cone craft
        weak: >-
          arranged, spiral, petals, pebbles, twigs, autumn leaves
      - id: illustration
        name: cartoons and illustration
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Cartoons and illustration use pose, expression and setting to tell a story or show a character.
          - Illustrators simplify and exaggerate shapes while keeping a character recognisable from one picture to the next.
          - An illustration usually moves from rough sketches to clean lines, with colour added at the end.
        terms: >-
          illustration, illustrator, illustrate, cartooning, cartoonist, manga drawing, anime drawing, anime style, manga style, chibi,
          kawaii, fan art, fanart, character design, concept art, original character, character sheet, line art, lineart, inking, copic,
          promarker, ohuhu, alcohol marker, posca, comic strip, comic panel, flip book, flipbook, claymation, aardman, quentin blake, axel
          scheffler, rob biddulph, chris riddell, inktober, zine, studio ghibli, cel shading, model sheet, cartoon characters, ocs, doodles
          of, graphic style
        weak: >-
          cartoon, manga, anime, comic, storyboard, animation, stop motion, oc, panel
      - id: graphic-design
        name: digital art and graphic design
        stages: [ks2, ks3, ks4]
        involves:
          - Digital art and graphic design combine image, lettering and layout to get an idea across clearly.
          - Designers weigh up colour, contrast and spacing so that the most important part is noticed first.
          - Trying several versions of a design makes it easier to compare them and refine the strongest.
        terms: >-
          digital art, digital drawing, digital painting, procreate, krita, ibis paint, ibispaint, clip studio, adobe fresco, adobe
          illustrator, photoshop, sketchbook app, apple pencil, drawing tablet, graphics tablet, wacom, graphic design, graphic
          communication, typography, calligraphy, hand lettering, brush lettering, bubble writing, illuminated letter, logo design, poster
          design, album cover, book cover design, serif, sans serif, kerning, pixel art, brand identity, saul bass, bauhaus, dip pen
        weak: >-
          logo, font, lettering, layout, canva, poster, stylus, layers, typeface
      - id: photography
        name: photography
        stages: [ks2, ks3, ks4]
        involves:
          - Photography involves choosing a subject, a viewpoint and a moment, then framing them within the picture.
          - The direction and strength of light change the mood, colour and detail of a photograph.
          - Selecting and editing photographs means comparing similar images and judging which composition works best.
        terms: >-
          photography, photographer, photo walk, photoshoot, photo shoot, dslr, aperture, shutter speed, depth of field, f stop, iso
          setting, rule of thirds, leading lines, macro shot, macro lens, long exposure, double exposure, light painting, golden hour,
          bokeh, darkroom, film camera, 35mm, polaroid, instax, contact sheet, lightroom, snapseed, photo editing, ansel adams,
          cartier-bresson, martin parr, cindy sherman, slinkachu, forced perspective, wildlife photographer of the year, tripod, photographs
          of, photographic, close-ups
        weak: >-
          camera, photo, photograph, lens, exposure, crop, framing, composition, focus, shot
        pairs:
          prompt: Match each photography word to its meaning.
          items:
            [
              [aperture, the opening that lets light in],
              [tripod, a three-legged stand],
              [cropping, trimming the edges of a picture],
              [macro, an extreme close-up]
            ]
      - id: artists
        name: artists and art movements
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Studying artists involves noticing their subjects and techniques, and comparing one way of working with another.
          - Art movements group together artists who shared ideas about what to show and how to show it.
          - An artist's style reflects a time and place, and can be a starting point for new work.
        terms: >-
          van gogh, starry night, monet, water lilies, picasso, guernica, kandinsky, mondrian, klimt, paul klee, miro, dali, magritte,
          warhol, lichtenstein, pollock, rothko, kusama, banksy, basquiat, keith haring, bridget riley, escher, seurat, degas, renoir,
          rousseau, munch, michelangelo, botticelli, caravaggio, da vinci, alma thomas, yinka shonibare, impressionism, impressionist,
          cubism, cubist, surrealism, surrealist, pop art, op art, pointillism, fauvism, expressionism, abstract art, art nouveau, art deco,
          pre-raphaelite, street art, graffiti, aboriginal art, folk art, art history, artist study, picture study, gauguin, manet,
          pissarro, cassatt, morisot, chagall, hopper, o'keefe, whistler, gainsborough, hogarth, goya, velazquez, rubens, titian, raphael,
          bruegel, bosch, durer, van eyck, hiroshige, delaunay, malevich, duchamp, hirst, emin, lubaina himid, chris ofili, sonia boyce,
          frank bowling, el anatsui, ai weiwei, paula rego, beatriz milhazes, romero britto, heather galler, mackintosh, mucha, schiele,
          toulouse-lautrec, braque, max ernst, kollwitz, jasper johns, michael craig-martin, dada, renaissance art, baroque art, fresco,
          triptych, art movement
        weak: >-
          in the style of, abstract, renaissance, mural, baroque, painter, inspired, sunflowers
        pairs:
          prompt: Match each artist to a famous work.
          items:
            [
              [Vincent van Gogh, The Starry Night],
              [Leonardo da Vinci, Mona Lisa],
              [Hokusai, The Great Wave],
              [Edvard Munch, The Scream],
              [Pablo Picasso, Guernica]
            ]
        order:
          prompt: Put these periods of art in order, earliest first.
          items: [cave painting, the Renaissance, Impressionism, Cubism, Pop art]
      - id: galleries
        name: looking at art
        stages: [ks1, ks2, ks3, ks4]
        involves:
          - Looking at art involves describing what is there, considering how it was made and forming an opinion.
          - Seeing original works shows their true scale, surface and colour in a way that copies cannot.
          - Talking about artworks calls on words such as line, tone, texture, form, colour and composition.
        terms: >-
          art gallery, gallery, tate, tate modern, tate britain, tate st ives, tate liverpool, national gallery, portrait gallery, royal
          academy, saatchi, serpentine gallery, courtauld, whitworth, walker art gallery, baltic gallery, turner contemporary, hepworth
          wakefield, kelvingrove, ikon, arnolfini, dulwich picture gallery, louvre, rijksmuseum, musee d'orsay, art exhibition, art trail,
          open studios, turner prize, take one picture, art appreciation, art critic, frameless, biennial, formal elements, contemporary
          art, modern art
        weak: >-
          exhibition, curator, curate, v&a, critique, viewer, exhibit
      - id: portfolio
        name: sketchbooks and portfolios
        stages: [ks2, ks3, ks4]
        involves:
          - Sketchbook work involves collecting observations, testing materials and recording how an idea changes over time.
          - A portfolio traces a theme from first research through experiments to a finished personal response.
          - Annotating artwork means explaining each choice, judging what worked and deciding what to try next.
        terms: >-
          sketchbook, sketch book, art portfolio, art coursework, art exam, art journal, final piece, personal response, artist research,
          artist page, artist analysis, artist statement, media experiment, media trial, externally set assignment, sustained project,
          thumbnail sketch, composition study, concertina sketchbook, sketchbook page, mounting work, mount board, primary photos, visual
          research, visual diary, aqa art, edexcel art, eduqas art, ual, bronze arts award, silver arts award, ten hour exam, pastiche,
          creative practice, creative industries, moodboard, visual elements, creative process, artistic intention, visual language
        weak: >-
          portfolio, annotate, mood board, media, refine, thumbnail, theme, outcome
