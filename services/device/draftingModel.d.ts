import type { DraftingModel } from '../DraftingModel';

export declare const draftingModel: DraftingModel;
