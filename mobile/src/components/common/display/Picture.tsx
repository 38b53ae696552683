import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { styled } from 'styled-components/native';
import { radius as radii, type Hue } from '../../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';

interface PhotoProps {
  uri?: string | null;
  fit?: 'cover' | 'contain';
}

/** Covers its parent once loaded; until then, or if it fails, what lies beneath shows. */
function Photo({ uri, fit = 'cover' }: PhotoProps): ReactElement | null {
  // Keyed by address, because lists recycle their rows.
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) return null;
  return (
    <Image
      source={{ uri }}
      resizeMode={fit}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUri(uri)}
    />
  );
}

export interface PictureProps extends PhotoProps {
  /** Describes the picture; without it the picture is decorative. */
  label?: string;
  /** Shown while there is no picture. */
  icon?: IconName;
  hue?: Hue;
  width?: DimensionValue;
  /** Width over height. */
  ratio?: number;
  radius?: number;
}

export function Picture(props: PictureProps): ReactElement {
  const {
    label,
    icon = 'image-outline',
    hue = 'blue',
    width = '100%',
    ratio = 1,
    radius = radii.tile,
  } = props;
  return (
    <Frame
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={{ width, aspectRatio: ratio, borderRadius: radius }}
      $hue={hue}
      $shade="tint"
    >
      <Icon name={icon} tone={hue} size={typeof width === 'number' ? Math.min(width / 2, 32) : 36} />
      <Photo uri={props.uri} fit={props.fit} />
    </Frame>
  );
}

export interface AvatarProps {
  /** Without a name, the outline of a person shows. */
  name?: string | null;
  uri?: string | null;
  size?: number;
  hue?: Hue;
}

export function Avatar({ name, uri, size = 36, hue = 'emerald' }: AvatarProps): ReactElement {
  const [initial] = name?.trim() ?? '';
  return (
    <Frame aria-hidden style={{ width: size, height: size, borderRadius: size / 2 }} $hue={hue} $shade="fill">
      {initial ? (
        <Text
          tone="onFill"
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person-outline" tone="onFill" size={size / 2} />
      )}
      <Photo uri={uri} />
    </Frame>
  );
}

const Frame = styled(View)<{ $hue: Hue; $shade: 'tint' | 'fill' }>`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background-color: ${({ theme, $hue, $shade }) => theme.hues[$hue][$shade]};
`;
