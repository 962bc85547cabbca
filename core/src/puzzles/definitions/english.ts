/** Clues for words that members' headlines often have. Model-written. */
export const ENGLISH_DEFINITIONS = `
AIRPORT Where holidays begin with a queue
ALARM It ends many a good dream
ANNIVERSARY A date that is dangerous to forget
ANNUAL Like a birthday, or the tax return
APPLE One a day is the usual prescription
APRIL It starts with fools
ATTEMPT A go at something
AUGUST It follows July
AUNT Your cousin’s mother
AUTUMN When leaves leave
BABY Small boss of the night shift
BALL Cinderella’s night out
BALLOON Party guest that is full of air
BANANA Fruit in its own yellow wrapper
BARBECUE Outdoor meal that summons the rain
BATH Home port of a rubber duck
BEACH Where castles last until high tide
BED Hardest thing to leave in the morning
BEES Workers with a queen
BICYCLE It falls over unless it is moving
BIKE Two wheels and a bell
BIRD The early one gets the worm
BIRTHDAY It comes round once a year, with candles
BOAT Row it gently down the stream
BOILER It waits for the coldest day to fail
BOOK It has a spine but no bones
BOOTS Puss wore a pair
BREAD The best thing, once sliced
BREAKFAST First meal of the day
BRIDGE River crossing, or a card game
BROTHER Your parents’ other son
BUDGET A plan for the money
BUS Wait for one, and three come along
CAKE You cannot have it and eat it
CAMP Village of canvas
CAMPING Holiday under canvas
CANDLE It gets shorter as it works
CAPTAIN Wearer of the armband
CAR It has a boot and a bonnet, but no clothes
CASTLE Home with a moat
CAT Owner of nine lives
CHAIR Four legs and a back, but it never walks
CHEESE Say it for the photographer
CHICKEN Famous crosser of roads
CHOCOLATE Bar that children are allowed into
CHOIR Sopranos, altos, tenors and basses
CHRISTMAS Stockings are hung for it
CHURCH Building under a steeple
CIRCLES Shapes without corners
CLOCK It has hands but cannot clap
CLUB Society, or a golfer’s tool
COACH Trainer, or a long-distance bus
COAST Where the land runs out
COFFEE Morning fuel, made from beans
COLD You catch it without trying
CONCERT Evening that ends in an encore
COUSIN Your uncle’s child
CUP Trophy, or a saucer’s partner
CUPBOARD Old Mother Hubbard’s was bare
DANCE Waltz or tango
DATE Calendar entry, or a sticky fruit
DECEMBER Last page of the calendar
DEER Bambi, for one
DINNER The evening meal
DOG Best friend with a wet nose
DOOR Knock, and it may open
DRIVING What a chauffeur does for a living
DUCK Pond dweller, or “mind your head!”
EASTER When eggs go into hiding
EGG Humpty Dumpty, by most accounts
ELEVEN A football side
EXAM Turn over your papers for it
EXPERIMENT What a scientist tries
FAMILY The people you do not get to choose
FARM Old MacDonald had one
FENCE Seat of the undecided
FINAL Last match of the tournament
FIRE No smoke without it
FIRST Gold-medal position
FISH Partner of chips
FLOWERS A bunch of them says sorry
FOG Cloud that came down for a visit
FOOTBALL Game of two halves
FOREST Hard to see for the trees
FOUR Number of seasons
FRIDAY Robinson Crusoe’s companion
FRIDGE Its light is on only when you look
FRIENDS The family that you choose
FRONT Opposite of back
FROST Jack who paints the windows
GAME Chess or snap
GARAGE Built for the car, full of everything else
GARDEN Where the weeds do best
GARDENER Worker with green fingers
GATE Way through a fence
GOAL Back of the net!
GOLD Metal for the winner
GRANDMA Red Riding Hood went to see her
GRANDPA Your father’s father
GREENHOUSE Its residents should not throw stones
GREETINGS What a postcard sends
GUITAR It has six strings and a neck
HAIR Rapunzel let hers down
HARBOUR Car park for boats
HARVEST Time to reap what was sown
HAT Where a magician keeps a rabbit
HEDGE Fence that needs a haircut
HILL Jack and Jill went up one
HOLIDAY Time off, with luggage
HOME There is no place like it
HONEY Pooh’s weakness
HORSE Lead it to water, and hope
HOTEL It has many rooms and tiny soaps
HOUSE Jack built one
ICE Water that you can walk on
ISLAND Land with a beach all round
JAM It is found on toast and on motorways
JANUARY Month of good resolutions
JOB What an interview may lead to
JUNE Month of the longest northern day
JUNIORS The club’s younger members
KEYS A piano has 88
KIDS Young goats, or young people
KITCHEN Where every party ends up
KITE Toy at the end of a long string
KITTEN Small chaser of wool
LAKE Tchaikovsky put swans on one
LEAGUE It has a table but no chairs
LESSON Learn it, or be taught one
LESSONS They fill a school timetable
LETTER It comes in an envelope, or in this square
LIBRARY Building with the most stories
LIGHTHOUSE Tower that winks at ships
LIST Shoppers write one and leave it at home
LUNCH There is no such thing as a free one
MAP It never folds back the same way
MARATHON Just over 26 miles
MARKET One little piggy went there
MATCH Game, set and this
MEDAL Prize on a ribbon
MEETING Where minutes are kept and hours lost
MONDAY The weekend’s least popular sequel
MOON The cow jumped over it
MORNING It ends at noon
MOUNTAIN What a molehill can be made into
MUSEUM Home for old things with labels
MUSIC The food of love
NEIGHBOURS The people next door
NEWS Having none is good, they say
NEWSPAPER You are reading one
NIGHT When owls go to work
NUMBER Seven, for example
OFFICE Natural habitat of the stapler
PACKING Last job before a holiday
PAINT Dull to watch while it dries
PANCAKES They are tossed before they are eaten
PARK Green space, or what drivers do last
PARTY You throw it, but nobody catches it
PHOTO Worth a thousand words
PIANO Its keys open no doors
PICNIC Meal shared with ants
PIZZA Round meal in a square box
PLUM Jack Horner pulled one out
POEM Sonnet or limerick
POND Home for tadpoles
POOL It has a deep end
PROJECT Work with a plan and a deadline
PUMPKIN Cinderella’s coach, after midnight
PUPPY Young chewer of shoes
RABBIT Alice followed a white one
RACE The tortoise won a famous one
RAIN It stops play
RECIPE A cook’s instructions
RECORD Break it, and people cheer
RIVER It has a mouth and a bed
ROAD The chicken crossed it
ROOF Where the fiddler played
ROSES They are red, in the poem
ROW Line of seats, or a quarrel
ROWING Sport in which winners go backwards
SATURDAY First day of the weekend
SCHOOL Place for pupils, or a group of fish
SCREWS They take turns at holding things together
SEA Sailors’ workplace
SEASON Spring, or add salt
SECONDS Sixty to the minute, or another helping
SEVEN Number of dwarfs
SHED Retreat at the bottom of the garden
SHEEP Count them to fall asleep
SHOES They have tongues but never speak
SISTER Your parents’ other daughter
SKIING Going downhill on purpose
SLIPPER Cinderella lost one
SNOW It falls in flakes
SNOWMAN Gentleman with a carrot for a nose
SOUP Course that is eaten with a spoon
SPRING Season, or part of a mattress
STORM It may fit in a teacup
SUMMER One swallow does not make it
SUN Our nearest star
SUNDAY Traditional time for a roast
SUNFLOWER Tall bloom that Van Gogh painted
SUNSET Cowboys ride off into it
SWIM The alternative to sinking
TABLE It has four legs and is set for dinner
TEA What Polly put the kettle on for
TEAM There is no I in it
TENT Bedroom held down by pegs
TEST Exam, or five days of cricket
THIRD Bronze-medal position
TOMATO Fruit that passes for a vegetable
TOOTH A fairy pays cash for it
TRAFFIC It crawls at rush hour
TRAIN It keeps to the rails
TRAINING Practice before the match
TRAMPOLINE It has its ups and downs
TREE It has a trunk but never travels
TRIP Journey, or a stumble
UNCLE Your mother’s brother
VIENNA Capital of the waltz
VIEW Reward at the top of a climb
WALK The word that no dog must overhear
WEATHER Safest topic of conversation
WEDDING Where two people say “I do”
WEEKEND Two days that pass like one
WINDOW It lets in the light but not the rain
WINTER Season of scarves
YELLOW Colour of the Beatles’ submarine
ZOO Where the lions watch the people
`;
