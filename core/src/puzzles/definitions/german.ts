/** Clues for words that members' headlines often have. Model-written. */
export const GERMAN_DEFINITIONS = `
ABEND Vor ihm soll man den Tag nicht loben
ABSCHIED Dabei wird gewinkt
ADVENT Zeit der vier Kerzen
ANLAUF Nimmt man vor dem Sprung
APFEL Fällt nicht weit vom Stamm
APRIL Macht, was er will
ARBEIT Kommt vor dem Vergnügen
AUSFLUG Kleine Reise mit Proviant
AUSSICHT Lohn des Aufstiegs
AUTO Steht die meiste Zeit auf dem Parkplatz
BABY Kleiner Chef der Nachtschicht
BAHN Fährt nach Plan, manchmal
BALKON Garten im dritten Stock
BALL Das Runde, das ins Eckige muss
BANK Für Geld oder zum Sitzen
BAUM Trägt eine Krone, regiert aber nicht
BERG Kommt nicht zum Propheten
BESUCH Für ihn wird aufgeräumt
BETT Lässt einen morgens ungern gehen
BIENEN Arbeiterinnen mit Königin
BLUMEN Gibt es im Strauß
BOOT Darin sitzen wir alle
BRIEF Reist im Umschlag
BROT Fällt gern auf die Butterseite
BRUDER Jakob, der noch schläft
BRUECKE Führt trocken über den Fluss
BUCH Hat einen Rücken, aber keinen Bauch
BUERO Lebensraum des Lochers
BURG Wohnsitz mit Zugbrücke
BUS Hält, wo ein H steht
CHOR Sopran, Alt, Tenor und Bass
DACH Dort sitzt die Taube, im Sprichwort
DEZEMBER Letztes Kalenderblatt
DORF Dort soll man die Kirche lassen
EIS Gibt es in Kugeln
ELF Eine ganze Fußballmannschaft
ELTERN Haften für ihre Kinder
ENKEL Kind des Kindes
ENTE Schwimmvogel oder Falschmeldung
ERNTE Folgt auf die Saat
FAHRRAD Drahtesel
FAMILIE Kann man sich nicht aussuchen
FEIER Anlass zum Anstoßen
FENSTER Lässt Licht herein, aber keinen Regen
FERIEN Das Beste am Schuljahr
FEST Soll man feiern, wie es fällt
FEUER Ist, wo Rauch ist
FINALE Letztes Spiel im Turnier
FISCH Fritz fängt ihn frisch
FLOHMARKT Hier wechselt Trödel den Keller
FLUSS Hat ein Bett und schläft nie
FOTO Sagt mehr als tausend Worte
FREITAG Robinsons Gefährte
FREUNDE Elf davon sollt ihr sein
FRUEHLING Lässt sein blaues Band flattern
FRUEHSTUECK Erste Mahlzeit des Tages
FUSSBALL Dauert neunzig Minuten
GAERTNER Dazu macht man besser nicht den Bock
GARAGE Fürs Auto gebaut, mit anderem gefüllt
GARTEN Hier gedeiht das Unkraut am besten
GEBURTSTAG Kommt jedes Jahr, mit Kerzen
GELB Mitte der Ampel
GESCHENK Steckt unter der Schleife
GEWAECHSHAUS Wer darin sitzt, werfe keine Steine
GEWITTER Blitz und Donner
GIPFEL Höher geht es nicht
GITARRE Hat sechs Saiten und einen Hals
GOLD Ist das Schweigen
GRILLEN Kochen im Freien, oder zirpende Insekten
GRUESSE Stehen auf jeder Postkarte
HAFEN Parkplatz für Schiffe
HAUS Die Schnecke trägt ihres mit
HAUSSCHUH Pantoffel
HECKE Zaun, der zum Friseur muss
HEIZUNG Fällt gern am kältesten Tag aus
HERBST Wenn die Blätter fallen
HOCHZEIT Zwei sagen Ja
HONIG Schmiert man jemandem ums Maul
HOTEL Viele Zimmer, winzige Seifen
HUHN Auch ein blindes findet mal ein Korn
HUND Wird in der Pfanne verrückt
HUT Meiner hat drei Ecken
IGEL War schneller als der Hase
INSEL Land mit Ufer ringsum
JAHR Zwölf Monate
JANUAR Monat der guten Vorsätze
JUBILAEUM Runder Jahrestag
JUGEND Der Nachwuchs im Verein
KAFFEE Muntermacher aus Bohnen
KATER Trug im Märchen Stiefel
KATZE Kauft man nicht im Sack
KELLER Mancher geht zum Lachen dorthin
KINDER Aus ihnen werden Leute
KINO Dunkler Saal mit Popcorn
KIRCHE Soll man im Dorf lassen
KLAVIER Hat 88 Tasten
KOELN Domstadt am Rhein
KOFFER Ich packe ihn und nehme mit …
KONZERT Endet mit der Zugabe
KUCHEN Dafür braucht man sieben Sachen
KUECHE Hier endet jede Party
KUERBIS Bekommt im Oktober ein Gesicht
LAUF Marathon oder Sprint
LEHRER Lämpel, von Beruf
LEUCHTTURM Blinzelt den Schiffen zu
LIED Hat Strophen und Refrain
MAI Macht alles neu
MANNSCHAFT Team, auf Deutsch
MARATHON Gut 42 Kilometer
MARKT Platz mit Ständen
MEER Hat Ebbe und Flut
MEISTER Ist noch nie vom Himmel gefallen
MOND Ist aufgegangen, im Abendlied
MONTAG Unbeliebte Fortsetzung des Wochenendes
MUSEUM Hier ist Anfassen verboten
MUSIK Der Ton macht sie
NACHBARN Die Leute von nebenan
NACHT In ihr sind alle Katzen grau
NACHTZUG Hotel auf Schienen
NEBEL Wolke mit Bodenhaftung
OMA Fährt im Hühnerstall Motorrad
ONKEL Bruder der Mutter
OPA Vater des Vaters
OSTERN Wenn sich Eier verstecken
PARTY Fete
PFERD Trägt das Glück der Erde auf dem Rücken
PICKNICK Mahlzeit mit Ameisen
PIZZA Rundes Essen in eckiger Schachtel
POKAL Hat seine eigenen Gesetze
PROJEKT Vorhaben mit Plan und Frist
PRUEFUNG Man besteht sie oder fällt durch
RASEN Will gemäht werden
REGEN Von ihm kommt man in die Traufe
REH Scheues Waldtier
REIHE Aus ihr kann man tanzen
REISE Wer eine tut, kann was erzählen
REKORD Wird gebrochen, und alle jubeln
REZEPT Gibt es vom Koch und vom Arzt
ROSEN Keine ohne Dornen
SAISON Spielzeit
SAMSTAG Sonnabend
SCHAFE Zählt man zum Einschlafen
SCHILF Wächst am Ufer und raschelt
SCHLITTEN Fährt bergab und wird bergauf gezogen
SCHNEE Rieselt leise
SCHRAUBEN Bei manchem sind sie locker
SCHULE Nicht für sie lernen wir
SCHUPPEN Hat der Fisch, oder steht im Garten
SCHWESTER Gretel, für Hänsel
SEE Ruht still und starr, im Lied
SEKUNDEN Sechzig ergeben eine Minute
SIEG Bringt drei Punkte
SKIKURS Hier geht es planmäßig bergab
SOFA Sitzplatz vor dem Fernseher
SOMMER Eine Schwalbe macht noch keinen
SONNE Unser nächster Stern
SONNENBLUME Van Goghs liebstes Gewächs
SONNTAG An ihm gibt es Braten und Tatort
SPIEL Nach ihm ist vor ihm
STADT Kommt vor Land und Fluss
STAU Blechschlange
STRAND Hier halten Burgen bis zur Flut
STURM Davor herrscht Ruhe
SUPPE Kaspar aß sie nicht
TANTE Schwester des Vaters
TANZ Walzer oder Tango
TEE Abwarten und ihn trinken
TERMIN Eintrag im Kalender
TOMATEN Hat mancher auf den Augen
TOR Das Eckige, in das das Runde muss
TORTE Gebäck mit Sahne und Etagen
TRAINER Steht an der Seitenlinie
TRAINING Üben vor dem Wettkampf
TRAMPOLIN Sorgt für Höhen und Tiefen
TURNIER Wettkampf, früher mit Lanzen
UMZUG Kistenschleppen oder Karnevalsparade
URLAUB Freie Tage mit Gepäck
VEREIN Sieben Leute können einen gründen
VERSUCH Macht klug
VOGEL Der frühe fängt den Wurm
WALD Sieht man vor lauter Bäumen nicht
WANDERN Des Müllers Lust
WASSER Damit kochen auch die anderen
WEIHNACHTEN Kommt alle Jahre wieder
WELPE Junger Hund
WETTER Sicherstes Gesprächsthema
WIEN Hauptstadt des Walzers
WINTER Jahreszeit der Schals
WOCHENENDE Zwei Tage, die wie einer vergehen
ZAHN Dafür zahlt eine Fee
ZAUN Von ihm bricht man einen Streit
ZEITUNG Du liest gerade eine
ZELT Schlafzimmer mit Heringen
ZELTLAGER Dorf aus Planen
ZOO Hier betrachten Löwen Menschen
ZUG Fährt auf Schienen oder übers Schachbrett
`;
