import { useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Of a taller target only the end is shown, where a field has its error. */
const MAX_VISIBLE_HEIGHT = 200;

export interface ScrollTargets<Name> {
  /** The `scrollRef` of the `Screen`. */
  setScrollView(scrollView: KeyboardAwareScrollViewRef | null): void;
  /** The ref of a view that holds all of the screen's content. */
  setContent(content: View | null): void;
  /** Returns the ref of the view that `name` stands for. */
  registerTarget(name: Name): (target: View | null) => void;
  scrollToTarget(name: Name): void;
}

function createScrollTargets<Name>(): ScrollTargets<Name> {
  let scrollView: KeyboardAwareScrollViewRef | null = null;
  let content: View | null = null;
  const targets = new Map<Name, View | null>();
  return {
    setScrollView: (view) => void (scrollView = view),
    setContent: (view) => void (content = view),
    registerTarget: (name) => (view) => void targets.set(name, view),
    scrollToTarget(name) {
      if (!content) return;
      targets.get(name)?.measureLayout(content, (_x, y, _width, height) => {
        scrollView?.scrollTo({ y: y + Math.max(0, height - MAX_VISIBLE_HEIGHT) });
      });
    },
  };
}

/** Lets a form scroll to one of its fields. */
export function useScrollTargets<Name>(): ScrollTargets<Name> {
  const [scrollTargets] = useState(createScrollTargets<Name>);
  return scrollTargets;
}
