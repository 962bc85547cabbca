import type { Language } from '@inkfold/core/primitives';

// Model-written. One post a line, as `headline | body`; about one in four has no headline.

const ENGLISH_POSTS = `
Traffic Jam, Mostly Sheep | We left at eight and met 200 sheep on the lane behind the farm. The traffic did not move for an hour, so Tom opened the picnic.
Mia Loses Her First Tooth | It came out in an apple on Tuesday. Mia put the tooth under her pillow and stayed awake to negotiate with the fairy.
Plum Cake for Sunday | Halve the plums and press them into the dough. Bake the cake for 40 minutes, until the kitchen smells right.
The Shed Has a Roof | "It will never hold," said Dr. Patel from next door. The roof went on just before the rain, and the shed has stayed dry ever since.
Greetings from Lisbon | We have climbed every hill in Lisbon twice. The tram is older than our hotel.
Annual Sea Swim Lasts Eleven Seconds | Three of us went in and three of us came out, considerably faster. Grandma kept time from the beach hut, with a flask.
Greenhouse Finished, Two Screws Left Over | The instructions promised an afternoon and took 9 days. I have put the spare screws in a labelled jar.
Rowing Lesson Goes in Circles | We hired the boat for an hour and saw the same duck six times. Afterwards we walked up to the cliffs.
Choir Promotes Me to the Front Row | The conductor says it is because of my voice. Margaret says it is because I am short.
Driving Test Passed at the Third Attempt | The examiner remembered me, which did not help. Lifts are available from Saturday, to places without roundabouts.
Sunflower Now Taller than Its Gardener | Grandpa measures it every morning. We suspect that he stands a little straighter each time.
Deer Spotted Behind the Garage | It ate every tulip and looked me in the eye. The fence goes up on Monday.
Skiing Lessons Begin | Two falls, one lost glove, no regrets. The instructor is 19 and very patient.
Boiler Gives Up Again | The plumber promises Thursday. The cat has moved into the airing cupboard.
New Puppy Eats Slipper | Her name is Pickle and she is not sorry. The vet says that the slipper will turn up.
Summer Camp Packing List | Bring the warm sleeping bag and a torch. The bus leaves the school at 9 on the dot.
Piano Exam Survived | Lily played the whole piece with her coat on. The piano was in a freezing church hall.
Bumper Tomato Harvest | We picked 84 tomatoes on Friday alone. Neighbours have started to hide when they see the basket.
Ben Runs His First Marathon | He finished in just under 5 hours, behind a man dressed as a banana. The medal has not come off since.
Kitchen Painted Yellow | The tin said primrose, but the wall says custard. We are wearing sunglasses at breakfast.
Storm Takes the Trampoline | It was last seen heading for the river. The farmer has kindly offered his tractor.
Birthday Picnic by the Lake | The wasps arrived before the guests did. We lit the candles inside the car.
Juniors Win the Cup | Ollie scored twice in the last 10 minutes. The trophy spent the night in his bed.
Night Train to Vienna | Nobody slept, but breakfast came with a tiny jar of honey. We would take the train again tomorrow.
Library Book Returned After Years | It was behind the radiator all along. The librarian waived the fine and asked how it ends.
Wedding Date Is Set | Keep the 12th of June free and find a hat. The wedding will be in the old barn at Hill Farm.
Bread Experiment Number Four | This loaf can be cut with an ordinary knife. The birds still got most of the bread.
Snow! | School is closed and the sledge is out. We have run out of dry socks.
 | best trip everrr 🎉🎉
 | school is sooo boring lol
 | Hi everyone! We finally moved into the new house and the garden came with a tenant. He is a hedgehog.
 | so we went up the hill on saturday and it rained the whole time but the kids didnt care at all
 | Sgt. Jones from next door has fixed the gate. I gave him a jar of plum jam.
 | Look at this view
 | Found my old bicycle in the cellar. It only needs a chain and a bell.
 | Tickets for the concert are at www.example.org/tickets now. Bring a cushion for the pews.
`;

const GERMAN_POSTS = `
Stau wegen Schafen | Wir fuhren um acht los und trafen 200 Schafe hinter dem Hof. Der Stau dauerte eine Stunde, also gab es Picknick.
Mias erster Zahn ist raus | Am 3. Mai blieb der Zahn in einem Apfel stecken. Jetzt verhandelt sie mit der Zahnfee.
Süßer Kuchen für Sonntag | Die Pflaumen halbieren und in den Teig drücken. Den Kuchen 40 Minuten backen, bis die Küche duftet.
Der Schuppen hat ein Dach | Das Dach war kurz vor dem Regen fertig. Seitdem ist der Schuppen trocken, bis auf eine Ecke.
Grüße aus Köln | Wir sind in Köln auf den Dom gestiegen. Die Straßenbahn ist älter als unser Hotel.
Anbaden dauert elf Sekunden | Drei gingen ins Wasser, und drei kamen deutlich schneller heraus. Oma stoppte die Zeit vom Strandkorb aus.
Gewächshaus steht, zwei Schrauben übrig | Die Anleitung versprach einen Nachmittag, es wurden 9 Tage. Die Schrauben liegen jetzt in einem Glas.
Ruderstunde endet im Schilf | Wir hatten das Boot für eine Stunde und sahen sechsmal dieselbe Ente. Danach gab es Pommes am Steg.
Chor holt mich in die erste Reihe | Der Dirigent sagt, es liege an meiner Stimme. Margret sagt, es liege an meiner Größe.
Führerschein im dritten Anlauf | Der Prüfer kannte mich noch, was nicht half. Ab Samstag fahre ich euch zu Zielen ohne Kreisverkehr.
Sonnenblume überholt den Gärtner | Opa misst jeden Morgen nach. Wir vermuten, dass er sich dabei auf die Zehen stellt.
Reh hinter der Garage | Es fraß jede Tulpe und sah mir dabei in die Augen. Am Montag kommt der Zaun.
Der Skikurs hat begonnen | Zwei Stürze, ein verlorener Handschuh, keine Reue. Der Lehrer ist 19 und sehr geduldig.
Heizung streikt schon wieder | Der Klempner verspricht Donnerstag. Die Katze wohnt jetzt im Wäscheschrank.
Welpe frisst Hausschuh | Sie heißt Gurke und bereut nichts. Der Tierarzt meint, der Hausschuh taucht wieder auf.
Packliste fürs Zeltlager | Nehmt den warmen Schlafsack und eine Lampe mit. Der Bus fährt um 9 an der Schule ab.
Vorspiel am Klavier überstanden | Lilli spielte das ganze Stück im Mantel. Das Klavier stand in einer eiskalten Kirche.
Reiche Ernte im Garten | Allein am Freitag haben wir 84 Tomaten gepflückt. Die Nachbarn verstecken sich schon, wenn sie den Korb sehen.
Ben läuft seinen ersten Marathon | Er kam nach knapp 5 Stunden ins Ziel, hinter einer Banane. Die Medaille trägt er auch nachts.
Die Küche ist jetzt gelb | Auf der Dose stand Primel, an der Wand ist es Pudding. Zum Frühstück tragen wir Sonnenbrillen.
Sturm entführt das Trampolin | Zuletzt wurde es auf dem Weg zum Fluss gesehen. Der Bauer hat seinen Traktor angeboten.
Geburtstag am See | Die Wespen waren vor den Gästen da. Die Kerzen haben wir im Auto angezündet.
Jugend gewinnt den Pokal | Olli traf zweimal in den letzten 10 Minuten. Der Pokal hat in seinem Bett übernachtet.
Mit dem Nachtzug nach Wien | Niemand hat geschlafen, aber zum Frühstück gab es Honig. In Wien schien dann die Sonne.
Buch nach Jahren zurückgegeben | Es lag die ganze Zeit hinter dem Sofa. Die Bücherei verzichtet auf die Gebühr.
Termin für die Hochzeit steht | Haltet euch den 12. Juni frei und sucht einen Hut. Die Hochzeit findet in der alten Scheune statt.
Brot, vierter Versuch | Dieser Laib lässt sich mit einem normalen Messer schneiden. Das meiste Brot bekamen trotzdem die Vögel.
Schnee! | Die Schule fällt aus und der Schlitten ist draußen. Trockene Socken gibt es keine mehr.
 | bester urlaub everrr 🎉🎉
 | schule ist sooo langweilig lol
 | Hallo ihr Lieben! Wir sind endlich im neuen Haus, und im Garten wohnt schon jemand. Es ist ein Igel.
 | wir waren am samstag auf dem berg und es hat die ganze zeit geregnet aber den kindern war das egal
 | Die 1. Mannschaft gewann gg. den 1. FC Neustadt mit 3:1. Ich saß auf der Bank.
 | Schaut euch diese Aussicht an
 | Habe mein altes Fahrrad im Keller gefunden. Es braucht nur eine Kette und eine Klingel.
 | Karten fürs Konzert gibt es auf www.example.org/karten ab heute. Bringt ein Kissen für die Bänke mit.
`;

function parsePosts(lines: string): { headline: string; body: string }[] {
  return lines
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => {
      const [headline = '', body = ''] = line.split('|').map((part) => part.trim());
      return { headline, body };
    });
}

export const PUZZLE_POSTS = { en: parsePosts(ENGLISH_POSTS), de: parsePosts(GERMAN_POSTS) };

/** Answers to the question "What makes you happy?" */
export const WEEKLY_ANSWERS: Record<Language, string[]> = {
  en: [
    'Warm bread with too much butter.',
    'An empty beach on a Sunday morning.',
    'The smell of the greenhouse after rain.',
    'A window seat on a slow train.',
    'Anything, as long as there is cake.',
    'Being first in the garden after snow.',
  ],
  de: [
    'Warmes Brot mit zu viel Butter.',
    'Ein leerer Strand am Sonntag früh.',
    'Barfuß durch den Garten laufen.',
    'Ein Fensterplatz im Nachtzug.',
    'Egal was, solange es Kuchen gibt.',
    'Die ersten Spuren im Schnee.',
  ],
};
