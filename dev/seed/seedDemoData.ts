import { getMediaDirectory } from '../environment';
import { LocalBackend } from '../LocalBackend';
import { DEV_PROJECT_ID } from '../ports';
import { CLUB_PAPER } from './clubPaper';
import { COMPANY_PAPER } from './companyPaper';
import { DemoWriter, getDemoEmail } from './DemoWriter';
import { FAMILY_PAPER } from './familyPaper';
import { seedPaper } from './seedPaper';
import { seedSpecialEdition } from './seedSpecialEdition';

const PAPERS = [FAMILY_PAPER, CLUB_PAPER, COMPANY_PAPER];

export interface DemoLogin {
  email: string;
  description: string;
}

/** Fills the emulators with fictional papers, and returns the demo accounts to sign in as. */
export async function seedDemoData(): Promise<DemoLogin[]> {
  const writer = new DemoWriter(new LocalBackend(DEV_PROJECT_ID, getMediaDirectory()));
  for (const paper of PAPERS) await seedPaper(writer, paper);
  await seedSpecialEdition(writer);
  return [
    ...PAPERS.map(({ editor, name, kind }) => ({
      email: getDemoEmail(editor),
      description: `editor of ${name} (${kind})`,
    })),
    { email: getDemoEmail('Ben'), description: 'member of the family and company papers' },
  ];
}
