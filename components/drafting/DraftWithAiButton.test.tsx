import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ServicesProvider } from '@/context/ServicesContext';
import { answerConfirmation } from '@/state/ui/confirmationStore';
import { toastStore } from '@/state/ui/toastStore';
import { createTestServices } from '@/test/fakes/createTestServices';
import { pressControl, typeText } from '@/test/support/renderApp';

import { DraftWithAiButton } from './DraftWithAiButton';

const NOTES = { headline: '', body: 'sheep on the lane' };
const DRAFT = { headline: 'Sheep Ahead', body: 'We met sheep on the lane.' };

function StatefulButton(props) {
  const [undo, setUndo] = useState(null);
  return <DraftWithAiButton {...props} undo={undo} onUndoChange={setUndo} />;
}

function renderButton({ notes = NOTES, isAvailable = true } = {}) {
  const services = createTestServices();
  services.drafting.isAvailable.mockReturnValue(isAvailable);
  services.drafting.generateDraft.mockResolvedValue(JSON.stringify(DRAFT));
  const createElement = (text) => (
    <ServicesProvider services={services}>
      <StatefulButton language="en" photoUris={[]} {...text} onApply={onApply} />
    </ServicesProvider>
  );
  const setText = (text) => screen.rerender(createElement(text));
  const onApply = jest.fn(setText);
  render(createElement(notes));
  return { generateDraft: services.drafting.generateDraft, onApply, setText };
}

async function acceptDraft() {
  await pressControl('Draft with AI');
  await pressControl('Use this draft');
}

it('renders nothing where the model is unavailable', () => {
  renderButton({ isAvailable: false });
  expect(screen.toJSON()).toBeNull();
});

it('asks for notes instead of drafting from nothing', async () => {
  const { generateDraft } = renderButton({ notes: { headline: '', body: ' ' } });
  await pressControl('Draft with AI');
  expect(toastStore.getState().toast.message).toMatch(/^Jot down a few words/);
  expect(generateDraft).not.toHaveBeenCalled();
});

it('shows the notes beside the draft', async () => {
  renderButton();
  await pressControl('Draft with AI');
  expect(screen.getByText(NOTES.body)).toBeTruthy();
  expect(screen.getByText(DRAFT.body)).toBeTruthy();
});

it('applies nothing on Discard', async () => {
  const { onApply } = renderButton();
  await pressControl('Draft with AI');
  await pressControl('Discard');
  expect(onApply).not.toHaveBeenCalled();
});

it('applies the draft as edited', async () => {
  const { onApply } = renderButton();
  await pressControl('Draft with AI');
  await pressControl('Edit');
  await typeText('Suggested headline', 'Rush Hour');
  await pressControl('Use this draft');
  expect(onApply.mock.calls).toEqual([[{ ...DRAFT, headline: 'Rush Hour' }]]);
});

it('keeps an edited draft when the sheet is closed and reopened', async () => {
  const { generateDraft, onApply } = renderButton();
  await pressControl('Draft with AI');
  await pressControl('Edit');
  await typeText('Suggested headline', 'Rush Hour');
  await pressControl('Close');
  await acceptDraft();
  expect(generateDraft).toHaveBeenCalledTimes(1);
  expect(onApply.mock.calls).toEqual([[{ ...DRAFT, headline: 'Rush Hour' }]]);
});

it('drafts again from all notes if they changed after an edited draft was closed', async () => {
  const { generateDraft, onApply, setText } = renderButton();
  const secondDraft = { headline: 'Sheep and Goats', body: 'We met sheep and goats on the lane.' };
  await pressControl('Draft with AI');
  await pressControl('Edit');
  await typeText('Suggested headline', 'Rush Hour');
  await pressControl('Close');
  setText({ ...NOTES, body: 'sheep on the lane, and goats' });
  generateDraft.mockResolvedValue(JSON.stringify(secondDraft));
  await acceptDraft();
  expect(generateDraft.mock.lastCall[0].input).toContain('and goats');
  expect(onApply.mock.calls).toEqual([[secondDraft]]);
});

it('applies no draft whose notes changed while it was under review', async () => {
  const { onApply, setText } = renderButton();
  await pressControl('Draft with AI');
  await screen.findByText(DRAFT.body);
  setText({ ...NOTES, body: 'sheep on the lane, and goats' });
  await pressControl('Use this draft');
  expect(onApply).not.toHaveBeenCalled();
});

it('restores the notes on undo', async () => {
  const { onApply } = renderButton();
  await acceptDraft();
  await pressControl('Undo AI draft');
  expect(onApply.mock.calls).toEqual([[DRAFT], [NOTES]]);
});

it('keeps later edits when the user declines the undo confirmation', async () => {
  const { onApply, setText } = renderButton();
  await acceptDraft();
  setText({ ...DRAFT, body: 'My own ending.' });
  await pressControl('Undo AI draft');
  await act(async () => answerConfirmation(false));
  expect(onApply.mock.calls).toEqual([[DRAFT]]);
});

it('applies nothing when the draft arrives after Cancel', async () => {
  const { generateDraft, onApply } = renderButton();
  let resolveDraft;
  generateDraft.mockReturnValue(new Promise((resolve) => (resolveDraft = resolve)));
  await pressControl('Draft with AI');
  await pressControl('Cancel');
  await act(async () => resolveDraft(JSON.stringify(DRAFT)));
  expect(onApply).not.toHaveBeenCalled();
});

it('offers a retry after a failure', async () => {
  const { generateDraft } = renderButton();
  generateDraft.mockRejectedValueOnce(new Error('Guardrail violation'));
  await pressControl('Draft with AI');
  await pressControl('Try again');
  expect(screen.getByText(DRAFT.headline)).toBeTruthy();
});
