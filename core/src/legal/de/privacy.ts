import type { ENGLISH_PRIVACY } from '../en/privacy';

export const GERMAN_PRIVACY: typeof ENGLISH_PRIVACY = {
  title: 'Datenschutz',
  headline: 'Nur dein Kreis liest mit',
  intro:
    'Inkfold kommt ohne Werbung, Tracking, Nutzungsanalyse und Absturzberichte aus. Wir verkaufen keine Daten.',
  topics: {
    visibility: {
      title: 'Wer was sieht',
      text: 'Bis eine Ausgabe erscheint, sieht niemand deine Beiträge, Leserbriefe und Antworten, auch nicht die Redaktionsleitung. Danach lesen sie die Mitglieder, auch wer später dazukommt, und alle mit einem Abo per E-Mail. Jedes Mitglied kann eine Ausgabe als PDF weitergeben, und die Redaktionsleitung kann die ganze Zeitung mit ihren Fotos herunterladen.\n\nDie Mitglieder sehen deinen Namen, deine Rolle, dein Team und, wenn du sie hinzufügst, dein Porträt und den Tag deines Geburtstags. Die E-Mail-Adresse deiner Anmeldung sehen sie nie. Stimmen und Herzen erscheinen nur als Summe. Meldungen gehen an die Redaktionsleitung.\n\nEine Meldung erreicht auch uns, wenn die meldende Person das möchte oder wenn sie die einzige Person in der Redaktionsleitung betrifft. Dann können wir 30 Tage lang den gemeldeten Inhalt, den Grund und die Namen der Zeitung und der schreibenden Person lesen. Wen du blockierst, erfährt niemand.',
    },
    storage: {
      title: 'Was wir wo speichern',
      text: 'Dein Profil, deine Zeitungen, Entwürfe, Beiträge und Fotos liegen in Frankfurt am Main, bei Google Cloud. Zum Profil gehören dein Name, auf Wunsch dein Geburtstag, Sprache, Zeitzone und deine Auswahl an Mitteilungen. Außerdem speichern wir die Kennung deines Handys für Mitteilungen, deine Käufe, wen du blockiert hast und wann du die Nutzungsbedingungen akzeptiert hast.\n\nVon der Adresse deiner Anmeldung speichern wir nur einen Fingerabdruck, aus dem sie sich nicht ablesen lässt. Ebenso von deiner IP-Adresse, für etwa einen Tag, zum Schutz vor Missbrauch. Aus Fotos entfernen wir vor dem Speichern den Ort und andere versteckte Angaben.',
    },
    emailReaders: {
      title: 'Abos per E-Mail',
      text: 'Die Redaktionsleitung kann jemandem eine Zeitung per E-Mail schicken lassen, und Mitglieder können sie für sich selbst bestellen. Ausgaben verschicken wir erst, wenn die Person bestätigt hat (Art. 6 Abs. 1 lit. a DSGVO). Alle Mitglieder sehen, wer die Zeitung bekommt und wer die Person eingetragen hat. Die Adressen sieht nur die Redaktionsleitung.\n\nName und Adresse speichern wir in Frankfurt. Unser E-Mail-Anbieter sieht beides und jede verschickte Ausgabe. Die E-Mails enthalten kein Tracking. Eine verschickte Ausgabe lässt sich nicht zurückholen.\n\nDie Adresse löschen wir beim Abbestellen, wenn die Redaktionsleitung sie entfernt, mit der Zeitung oder nach 30 Tagen ohne Bestätigung. Dein eigenes Abo endet auch, wenn du den Kreis verlässt. Nach einem Nein behalten wir einen Fingerabdruck der Adresse, damit die Zeitung nicht noch einmal fragen kann.',
    },
    browserGuests: {
      title: 'Gäste und Geschenke im Browser',
      text: 'Wer den Gästelink einer Sonderausgabe hat, sieht ihren Titel, für wen sie ist, wer sie organisiert und die Frist, und kann ohne Konto schreiben. Wir speichern Namen, Text und Fotos in Frankfurt, bis der Gast sie über seinen privaten Link zurückzieht oder die Ausgabe gelöscht wird. Die Redaktionsleitung kann diese Beiträge vor dem Erscheinen lesen und weglassen.\n\nNach dem Erscheinen können die gedruckten Gäste und alle mit dem Geschenklink die ganze Ausgabe im Browser lesen. Die Einladung zu einer Wochenzeitung zeigt deren Namen. Diese Seiten setzen keine Cookies und laden nichts von anderswo.',
    },
    services: {
      title: 'Was andere Dienste sehen',
      text: 'Der Anmeldedienst von Google läuft in den USA. Er sieht eine zufällige Nutzernummer, wann du dich anmeldest und deine IP-Adresse, aber weder Namen noch E-Mail-Adresse.\n\nUnsere Webseiten, etwa Einladungen, liefert Firebase Hosting von Google über Server in aller Welt aus. Der Dienst sieht deine IP-Adresse und die Seite, die du öffnest.\n\nUnser E-Mail-Anbieter sieht deine Adresse und die Codes, die wir dorthin schicken.\n\nMitteilungen laufen über Apple oder Google. Sie enthalten den Namen der Zeitung und einen festen Satz, nie den Text eines Beitrags.\n\nKäufe wickelt der App Store oder Google Play ab und erhält dabei deine zufällige Nutzernummer. Deine Zahlungsdaten sehen wir nie.',
    },
    phone: {
      title: 'Auf deinem Handy',
      text: 'Diktat, KI-Entwürfe und Cartoons entstehen auf deinem Handy. Keine Aufnahme verlässt es. Kamera, Fotos und Mikrofon nutzt Inkfold nur, wenn du es möchtest.\n\nDie Redaktionsleitung kann einen Ort für Sonnenauf- und -untergang angeben. Er wird einmal abgefragt und vor dem Senden auf etwa 10 km gerundet.\n\nDeine E-Mail-Adresse, Entwürfe und geöffnete Ausgaben bleiben auf dem Handy, und das Widget zeigt deine neueste Titelseite. Beim Abmelden wird all das entfernt.',
    },
    retention: {
      title: 'Wie lange wir es aufbewahren',
      text: 'Was du beisteuerst, bleibt, bis du oder die Redaktionsleitung es entfernt oder dein Konto oder die Zeitung gelöscht wird. Eine kostenlose Zeitung zeigt Fotos nach 90 Tagen nicht mehr an, bewahrt sie aber auf, damit ein Tarif sie zurückholen kann.\n\nVerlässt du einen Kreis, bleiben deine gedruckten Beiträge und deine eingetragenen Termine dort, dein Porträt verschwindet. Wirst du entfernt, bleibt dein Name gespeichert, damit man dich wieder zulassen kann.\n\nEinen vorbereiteten Download löschen wir nach einem Tag, oder früher, wenn in seinen Zeitungen etwas entfernt oder korrigiert wird.\n\nFür den Fall einer Störung bewahren wir Sicherungskopien 7 Tage lang auf. Gelöschtes verschwindet innerhalb dieser 7 Tage auch daraus.',
    },
    deletion: {
      title: 'Deine Daten löschen',
      text: 'Deine gedruckten Beiträge, Leserbriefe, Antworten und Termine sowie dein Porträt kannst du jederzeit entfernen, einen Beitrag 7 Tage lang korrigieren. Löschst du dein Konto, in den Optionen oder auf unserer Website, verschwinden dein Profil und alles, was du beigesteuert hast, aus allen Ausgaben.\n\nEs bleiben: deine eingetragenen Termine, wenn du sie der Zeitung überlässt, exportierte, gedruckte oder per E-Mail verschickte Ausgaben, was andere über dich geschrieben haben, Summen von Herzen und Stimmen, Name, Umfrage, Logo, Widmung und Titelfoto einer Zeitung sowie Kaufbelege ohne deine Nutzernummer. Von anderen Handys verschwinden deine Inhalte, sobald sie wieder online sind.',
    },
    legalBasis: {
      title: 'Warum wir das dürfen',
      text: 'Wir verarbeiten deine Daten, um dir Inkfold bereitzustellen (Art. 6 Abs. 1 lit. b DSGVO). Missbrauch zu begrenzen und Meldungen zu bearbeiten, liegt in unserem und deinem berechtigten Interesse (Art. 6 Abs. 1 lit. f DSGVO). Geburtstag und Mitteilungen sind freiwillig; beides kannst du in den Optionen zurücknehmen.',
    },
    rights: {
      title: 'Deine Rechte',
      text: 'Unter „Meine Daten herunterladen“ in den Einstellungen der App bekommst du in jedem Tarif eine Kopie deiner Daten zum Lesen und Mitnehmen. Du kannst außerdem erfahren, was wir über dich speichern, deine Daten berichtigen oder löschen lassen, ihre Verarbeitung einschränken lassen oder ihr widersprechen. Schreib dazu an die Adresse unten; es kostet nichts.\n\nDu kannst dich auch bei einer Datenschutzbehörde beschweren, etwa an deinem Wohnort.',
    },
  },
  operator: {
    title: 'Wer verantwortlich ist',
    text: 'Betreiber von Inkfold und verantwortlich für deine Daten:',
    contact: 'Schreib uns',
  },
};
