import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { css } from 'styled-components/native';
import { fonts, inputAlignment, layout, radius, useTheme } from '../../../theme';
import { MAX_FONT_SCALE } from '../base/Text';
import { InsideSheet } from '../overlays/Sheet';

export type InputHandle = Pick<TextInput, 'focus'>;

export interface InputProps extends TextInputProps {
  ref?: Ref<InputHandle>;
  /** Runs left to right: numbers, phones, e-mail addresses. */
  ltr?: boolean;
  align?: keyof typeof inputAlignment;
}

/** The bare text box inside every field. */
export function Input({
  ref,
  ltr,
  align = ltr ? 'end' : 'start',
  value,
  onChangeText,
  style,
  ...rest
}: InputProps): ReactElement {
  const { dark, colors, hues } = useTheme();
  const inSheet = useContext(InsideSheet);
  const [box, setBox] = useState<InputHandle | null | undefined>(null);
  useImperativeHandle(ref, () => ({ focus: () => box?.focus() }), [box]);

  // A sheet's content gets its props one commit late. Were the old text shown for that commit, a phone
  // would put it back in the box and move the caret.
  const [justTyped, setJustTyped] = useState<string>();
  useEffect(() => setJustTyped(undefined), [justTyped]);

  const look: TextStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touch,
    paddingHorizontal: 8,
    paddingVertical: 8,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    textAlign: inputAlignment[align],
    textAlignVertical: rest.multiline ? 'top' : 'center',
    writingDirection: ltr ? 'ltr' : 'rtl',
    // Android ignores writingDirection, and orders text that has no letter by the view's own direction.
    direction: ltr ? 'ltr' : 'rtl',
  };
  const Box = inSheet ? BottomSheetTextInput : TextInput;
  return (
    <Box
      ref={setBox}
      placeholderTextColor={colors.muted}
      cursorColor={hues.blue.text}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[look, style]}
      value={justTyped ?? value}
      onChangeText={(text) => {
        if (inSheet) setJustTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}

export interface WellState {
  $focused: boolean;
  $invalid?: boolean;
  /** No outline until focused, as a search field has. */
  $quiet?: boolean;
}

export const inputWell = css<WellState>`
  flex-direction: row;
  align-items: center;
  min-height: 46px;
  padding-inline: 4px;
  border-width: 1px;
  border-radius: ${radius.tile}px;
  background-color: ${({ theme }) => theme.colors.well};
  border-color: ${({ theme: { colors, hues }, $focused, $invalid, $quiet }) => {
    if ($invalid) return hues.red.text;
    if ($focused) return hues.blue.text;
    return $quiet ? colors.well : colors.outline;
  }};
`;
