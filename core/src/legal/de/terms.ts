import type { ENGLISH_TERMS } from '../en/terms';

export const GERMAN_TERMS: typeof ENGLISH_TERMS = {
  title: 'Nutzungs\u00adbedingungen',
  headline: 'Die Hausordnung',
  intro:
    'Diese Bedingungen gelten zwischen dir und uns. Du akzeptierst sie mit der Anmeldung oder wenn die App dich darum bittet.',
  topics: {
    service: {
      title: 'Was Inkfold ist',
      text: 'Mit Inkfold schreibt eine Gruppe gemeinsam eine private Zeitung. Die Nutzung ist kostenlos; bezahlte Tarife erweitern sie.\n\nDein Konto ist nur für dich. Bist du unter 16, brauchst du die Erlaubnis deiner Eltern.',
    },
    content: {
      title: 'Deine Beiträge bleiben deine',
      text: 'Du behältst alle Rechte an deinen Texten und Fotos. Du erlaubst uns, sie zu speichern, zu setzen und allen zuzustellen, die deine Zeitung als Mitglied oder im Abo lesen. Diese dürfen die Ausgaben speichern, drucken und weitergeben. Für anderes nutzen wir sie nicht.\n\nSchick nur, was du teilen darfst, und frag andere, bevor du Privates über sie druckst.',
    },
    conduct: {
      title: 'Was nicht erlaubt ist',
      text: 'Anstößige Inhalte und übergriffiges Verhalten dulden wir nicht. Schick nichts Rechtswidriges und keine Drohungen, Belästigung, Hetze, Pornografie, Gewaltverherrlichung oder Spam. Gib dich nicht als jemand anderes aus, und versuche nicht, in fremde Zeitungen oder Konten zu gelangen.',
    },
    reports: {
      title: 'Melden und blockieren',
      text: 'Tippe in der Zeitung auf einen Beitrag, einen Leserbrief oder eine Antwort, um den Inhalt zu melden oder das Mitglied zu blockieren. Er wird sofort für dich ausgeblendet.\n\nEine Meldung geht an die Redaktionsleitung. Sie erreicht auch uns, wenn du das möchtest oder wenn sie die einzige Person in der Redaktionsleitung betrifft. Für alles andere schreib an die Adresse unten.\n\nWir wollen jede Meldung innerhalb von 24 Stunden prüfen. Was gegen diese Bedingungen verstößt, entfernen wir, und wer es geschrieben hat, kann aus der Zeitung ausgeschlossen werden. Hältst du das für falsch, schreib uns, und wir prüfen es noch einmal.',
    },
    plans: {
      title: 'Bezahlte Tarife',
      text: 'Einen Tarif kaufst du im App Store oder bei Google Play, zum Preis und zu den Bedingungen, die dort stehen. Ein Abo verlängert sich, bis du es dort kündigst; auch Erstattungen laufen über den Store. Endet ein Tarif, gelten für die Zeitung wieder die kostenlosen Grenzen.',
    },
    ending: {
      title: 'Aufhören',
      text: 'Du kannst dein Konto jederzeit löschen, in den Optionen oder auf unserer Website. Wir können ein Konto beenden, das schwer oder wiederholt gegen diese Bedingungen verstößt.',
    },
    liability: {
      title: 'Wofür wir einstehen',
      text: 'Wir tun unser Bestes, damit Inkfold läuft, können Unterbrechungen aber nicht ausschließen. Speichere Ausgaben, die du für immer behalten willst, als PDF.\n\nFür das, was sie schreiben, sind die Mitglieder selbst verantwortlich. Wir haften nach den gesetzlichen Vorschriften, und deine Verbraucherrechte bleiben unberührt.',
    },
  },
  operator: {
    title: 'Wer wir sind',
    text: 'Inkfold wird betrieben von:',
    contact: 'Schreib uns',
  },
};
