import {IconOutline} from '@ant-design/icons-react-native';
import type {OutlineGlyphMapType} from '@ant-design/icons-react-native';
import type {FC} from 'react';
import {useColours} from '../helpers/theme';
import type {Colours} from '../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: keyof Colours;
}

/** Decoration only: the text beside it carries the meaning. */
export const Icon: FC<IconProps> = ({name, size = 20, colour = 'text'}) => (
  <IconOutline
    name={name}
    size={size}
    color={useColours()[colour]}
    aria-hidden
  />
);
