export interface DemoLogin {
  email: string;
  description: string;
}

export async function seedDemoData(): Promise<DemoLogin[]> {
  return [];
}
