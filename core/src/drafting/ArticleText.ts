/** A member's notes, or the draft that a model has written from them. */
export interface ArticleText {
  headline: string;
  body: string;
}
