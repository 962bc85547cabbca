import { AppleFoundationModels } from '@react-native-ai/apple';

import { PhotoLabelsModule } from '@/modules/photo-labels/PhotoLabelsModule';
import { draftArticle } from '@/state/drafts/draftArticle';

import { draftingModel as androidModel } from './draftingModel.android';
import { draftingModel } from './draftingModel.ios';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn() },
}));
jest.mock('@/modules/photo-labels/PhotoLabelsModule', () => ({
  PhotoLabelsModule: { classifyImage: jest.fn() },
}));

const REQUEST = {
  language: 'en',
  headline: '',
  body: 'sheep on the lane',
  photoUris: ['file:///a.jpg'],
};
const DRAFT = { headline: 'Sheep Ahead', body: 'We met sheep on the lane.' };

function createParts(draft) {
  return [{ type: 'text', text: JSON.stringify(draft) }];
}

beforeEach(() => {
  PhotoLabelsModule.classifyImage.mockReset().mockResolvedValue([]);
  AppleFoundationModels.generateText.mockReset().mockResolvedValue(createParts(DRAFT));
});

it.each([true, false])("reports %s as the availability of Apple's model", (isAvailable) => {
  AppleFoundationModels.isAvailable.mockReturnValue(isAvailable);
  expect(draftingModel.isAvailable()).toBe(isAvailable);
});

it('is unavailable on Android', () => {
  expect(androidModel.isAvailable()).toBe(false);
});

it('sends the four most confident labels in the user message', async () => {
  PhotoLabelsModule.classifyImage.mockResolvedValue([
    'sheep',
    'dirt_road',
    'sky',
    'grass',
    'fence',
  ]);
  await draftArticle(draftingModel, REQUEST);
  const [, userMessage] = AppleFoundationModels.generateText.mock.lastCall[0];
  expect(JSON.parse(userMessage.content).photoLabels).toEqual([
    ['sheep', 'dirt road', 'sky', 'grass'],
  ]);
});

it('drafts from the notes when labelling fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  PhotoLabelsModule.classifyImage.mockRejectedValue(new Error('Unreadable image'));
  expect(await draftArticle(draftingModel, REQUEST)).toEqual(DRAFT);
});

it('generates again after a response with an invented number', async () => {
  AppleFoundationModels.generateText.mockResolvedValueOnce(
    createParts({ ...DRAFT, headline: '200 Sheep' }),
  );
  expect(await draftArticle(draftingModel, REQUEST)).toEqual(DRAFT);
});

it('rejects after two malformed responses', async () => {
  AppleFoundationModels.generateText.mockResolvedValue([{ type: 'text', text: '{"headline":' }]);
  await expect(draftArticle(draftingModel, REQUEST)).rejects.toThrow(
    'The model returned no valid aiDraft in 2 attempts',
  );
});

it('rejects when the model refuses', async () => {
  AppleFoundationModels.generateText.mockRejectedValue(new Error('Guardrail violation'));
  await expect(draftArticle(draftingModel, REQUEST)).rejects.toThrow('Guardrail violation');
});

it('samples randomly, so that a retry can differ', async () => {
  await draftArticle(draftingModel, REQUEST);
  expect(AppleFoundationModels.generateText.mock.lastCall[1]).toMatchObject({ topP: 0.9 });
});
