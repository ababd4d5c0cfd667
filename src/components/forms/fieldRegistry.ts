import { createContext, type RefObject } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';
import { spacing } from '../../theme';

type RegisteredField = {
  containerRef: RefObject<View | null>;
  inputRef?: RefObject<TextInput | null>;
};

type Viewport = {
  scrollView: ScrollView | null;
  content: View | null;
  offset: number;
  height: number;
};

/** Knows a form's fields in mount order, to move the focus and to scroll a field into view. */
export type FieldRegistry = {
  /** Returns the function that unregisters the field. */
  registerField: (name: string, field: RegisteredField) => () => void;
  updateViewport: (changes: Partial<Viewport>) => void;
  /** Moves to the field after `name`; closes the keyboard if that is not a text input. */
  focusNextField: (name: string) => void;
  /** Scrolls to the topmost of the fields in `names`. */
  revealFirstField: (names: string[]) => void;
  revealFocusedField: () => void;
};

export function createFieldRegistry(): FieldRegistry {
  const fields = new Map<string, RegisteredField>();
  const viewport: Viewport = { scrollView: null, content: null, offset: 0, height: 0 };

  function revealField(field: RegisteredField | undefined): void {
    if (viewport.content === null) return;
    field?.containerRef.current?.measureLayout(viewport.content, (_x, y, _width, height) => {
      const maxOffset = y - spacing.lg;
      const minOffset = y + height + spacing.xxxl - viewport.height;
      const offset = Math.max(0, Math.min(maxOffset, Math.max(minOffset, viewport.offset)));
      if (offset !== viewport.offset) viewport.scrollView?.scrollTo({ y: offset });
    });
  }

  return {
    registerField: (name, field) => {
      fields.set(name, field);
      return () => fields.delete(name);
    },
    updateViewport: (changes) => {
      Object.assign(viewport, changes);
    },
    focusNextField: (name) => {
      const nextField = [...fields.values()][[...fields.keys()].indexOf(name) + 1];
      if (nextField?.inputRef?.current) return nextField.inputRef.current.focus();
      Keyboard.dismiss();
      revealField(nextField);
    },
    revealFirstField: (names) =>
      revealField([...fields].find(([name]) => names.includes(name))?.[1]),
    revealFocusedField: () =>
      revealField([...fields.values()].find((field) => field.inputRef?.current?.isFocused())),
  };
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);
