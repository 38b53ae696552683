import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { kitStrings } from '../../../strings/kit';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Tap } from '../base/Tap';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { Input, inputWell, type InputProps, type WellState } from './Input';

interface SearchLook {
  /** Also what a screen reader calls the field. */
  placeholder?: string;
  /** At the end of the box: the microphone. */
  end?: ReactNode;
}

interface SearchFieldProps extends SearchLook, Pick<InputProps, 'ref' | 'autoFocus' | 'maxLength'> {
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({
  value,
  onChange,
  onSubmit,
  placeholder = kitStrings.search,
  end,
  ...input
}: SearchFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Well $focused={focused} $quiet>
      <Lens />
      <Input
        {...input}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value ? (
        <IconButton icon="close-circle" label={kitStrings.clear} onPress={() => onChange('')} />
      ) : null}
      {end}
    </Well>
  );
}

/** Looks like a SearchField, and opens the screen that has one. */
export function SearchButton({
  placeholder = kitStrings.search,
  end,
  onPress,
}: SearchLook & { onPress: () => void }): ReactElement {
  return (
    <Well $focused={false} $quiet>
      <Opener onPress={onPress}>
        <Row gap={8}>
          <Lens />
          <Text tone="muted" numberOfLines={1}>
            {placeholder}
          </Text>
        </Row>
      </Opener>
      {end}
    </Well>
  );
}

function Lens(): ReactElement {
  return (
    <View style={{ paddingInlineStart: 8 }}>
      <Icon name="search-outline" size={19} tone="muted" />
    </View>
  );
}

const Well = styled(View)<WellState>`
  ${inputWell}
`;

const Opener = styled(Tap)`
  flex: 1;
`;
