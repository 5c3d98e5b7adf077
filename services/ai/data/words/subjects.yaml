# Model-written. Sentences on each subject as a whole, printed after a note whose topic is not clear.
# Each must be true at any age, and say nothing of the child.
english:
  - Reading, writing and talk all draw on the same store of words, so each one feeds the others.
  - The subject is about making meaning with language, whether spoken aloud, read from a page or written down.
  - Much of literacy grows out of everyday use, in conversation and in the texts met along the way.
  - Working with language means attending to what words say and to how they are put together.
  - English takes in stories, poems and factual writing, as well as the spoken word.
  - Clear expression and careful understanding are the two aims that run through the whole subject.
maths:
  - The same mathematical ideas turn up on paper, in games and in practical jobs around the home.
  - Maths builds step by step, with each new idea resting on ones that were met earlier.
  - At any level, the subject involves noticing patterns and using them to work something out.
  - Thinking mathematically means comparing, ordering or calculating, and having a reason for the answer.
  - Mathematical ideas are usually met several times, in different settings, before they become secure.
  - The subject gives exact ways to describe amounts, shapes and the relationships between them.
science:
  - Science starts from noticing something about the world and asking how or why it happens.
  - The subject covers living things, materials and the physical processes that act on them.
  - Scientific ideas are built up from close observation and revised when new evidence appears.
  - Describing, comparing and explaining are habits that run through every branch of science.
  - Everyday surroundings offer many of the same questions that are studied more formally in science.
  - In science, an explanation is judged by how well it matches what actually happens.
art_design:
  - Work in art rests on choices about line, colour, shape, texture and the use of space.
  - The subject treats looking carefully and making things as two sides of the same activity.
  - Each material in art behaves in its own way, which is found out mainly by using it.
  - Art and design offers ways to record what is seen and to give form to what is imagined.
  - Art spans drawing, painting, sculpture and craft, and the traditions that lie behind them.
  - Visual ideas tend to develop through trying, looking again and making changes along the way.
computing:
  - The subject covers how digital systems work and how to use them safely and with purpose.
  - Computing calls for logical thinking, since a machine does exactly what it is told to do.
  - Computing ranges from giving precise instructions to creating, organising and sharing digital work.
  - Breaking a task into small, ordered steps is a habit that runs through all of computing.
  - Using technology well means understanding what a tool can do and where its limits lie.
  - Trying something, seeing the result and adjusting it is the usual way of working with computers.
design_technology:
  - The subject is about making things that serve a purpose, whether from food, fabric, wood or card.
  - Practical making depends on choosing suitable materials and handling tools and equipment with care.
  - Design and technology runs from a first idea, through making, to judging how well the result works.
  - Seeing how everyday things are put together is part of the subject, as well as making new ones.
  - Doing the steps of a practical job in a sensible order matters throughout this subject.
  - The subject covers cooking and textiles as well as structures, mechanisms and the design of products.
geography:
  - Geography asks what places are like, why they are that way and how they are changing.
  - The subject looks at both the natural features of the Earth and the ways people use them.
  - Geography works at every scale, from the nearest street to the whole of the planet.
  - Comparing one place with another is one of the main ways that geography builds understanding.
  - Maps, pictures and first-hand visits are all sources that the subject draws upon.
  - A central idea in geography is that people and their surroundings each affect the other.
history:
  - History asks what happened in the past, why it happened and how anyone can know.
  - Comparing life then and now shows what has changed and what has stayed much the same.
  - The subject places people and events in order, so that causes and consequences can be traced.
  - Stories, places and surviving objects each give a different way into the past.
  - Understanding the past means trying to see events as the people of the time saw them.
  - History covers the lives of ordinary people as well as rulers, wars and great events.
languages:
  - Learning a language rests on hearing and using its words often, a little at a time.
  - Another language brings its own sounds, vocabulary and patterns, which can be compared with English.
  - Understanding usually comes ahead of speaking, so listening and reading both have their place.
  - Words and phrases in a new language are remembered best when they are used for something.
  - The subject also opens a view of the people and places where a language is used.
  - Knowledge of a language grows from single words to phrases and then to connected sentences.
music:
  - Pulse, rhythm, pitch and dynamics are the elements that all kinds of music have in common.
  - Careful listening lies behind every part of music, from singing and playing to making it up.
  - Musical skill tends to come from returning to the same material and hearing it more exactly.
  - The subject takes in music of many styles and periods, both heard and performed.
  - Music is a way of organising sound, and of communicating mood without depending on words.
  - Voices, instruments and recordings are all ways into the subject at any age.
pe:
  - Physical activity of any kind draws on some mix of strength, balance, coordination and stamina.
  - The subject covers games, dance, swimming and outdoor pursuits, and being active in general.
  - Control of movement comes mainly through repetition, and through trying it in different conditions.
  - Physical education is as much about regular activity as it is about any one sport.
  - Being active involves judging speed, space and effort, and knowing how to stay safe.
  - One aim of the subject is to find forms of exercise that can be kept up for life.
pshe:
  - PSHE stands for personal, social, health and economic education, much of which arises in daily life.
  - The subject deals with feelings, friendships, health, safety and the practical side of growing up.
  - The themes of PSHE come round again at each age, as children take on more for themselves.
  - Real situations and ordinary conversation are the usual starting points for this area of learning.
  - PSHE concerns how people look after themselves and how they treat those around them.
  - The area takes in self-knowledge and independence as well as living alongside other people.
re:
  - The subject asks what people believe, how they show it and what difference it makes to them.
  - RE takes in religious and non-religious views, and treats each as something to be understood.
  - Stories, festivals, places and customs are all ways into the beliefs that lie behind them.
  - Questions of meaning, belonging and right and wrong run through the whole of the subject.
  - Beliefs are looked at both as ideas and as part of people's everyday lives.
  - People within one tradition often differ, and noticing this is part of studying it.
citizenship:
  - Citizenship looks at how a society makes its decisions and how people can take part.
  - The subject covers rights and responsibilities, from the local community to the wider world.
  - Fairness, rules and the common good are ideas that run through all of citizenship.
  - Citizenship concerns the institutions and shared efforts that allow people to live together.
  - Public questions usually have more than one side, and weighing them is part of the subject.
  - Local life gives many first-hand examples of how communities organise and help themselves.
