import type {FC} from 'react';
import {Platform, Text} from 'react-native';
import type {TextProps, TextStyle} from 'react-native';
import {useColours} from '../helpers/theme';
import type {Colours} from '../helpers/theme';

/** A phone reads `left` as the side where lines start; a browser has its own word. */
const lineStart = (
  Platform.OS === 'web' ? 'start' : 'left'
) as TextStyle['textAlign'];

export const typeScale = {
  figure: {fontSize: 30, fontWeight: '700'},
  header: {fontSize: 18, fontWeight: '700'},
  strong: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16},
  small: {fontSize: 14},
  tag: {fontSize: 13, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

interface AppTextProps extends TextProps {
  kind?: keyof typeof typeScale;
  colour?: keyof Colours;
  centred?: boolean;
}

export const AppText: FC<AppTextProps> = ({
  kind = 'body',
  colour = 'text',
  centred,
  style,
  ...props
}) => {
  const look: TextStyle = {
    color: useColours()[colour],
    textAlign: centred ? 'center' : lineStart,
  };
  return <Text {...props} style={[typeScale[kind], look, style]} />;
};
