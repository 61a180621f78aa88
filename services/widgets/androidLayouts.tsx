'use no memo';
// The library calls these outside React, where the compiler's hooks would throw.

import type { ReactElement, ReactNode } from 'react';
import {
  FlexWidget,
  TextWidget,
  type ColorProp,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { PALETTES, RADIUS, SPACE, TYPE, type Palette } from '@/constants/theme';

import type { WidgetContent } from './types';

const line = (text: string, variant: keyof typeof TYPE, color: string, maxLines = 1): ReactElement => (
  <TextWidget
    text={text}
    maxLines={maxLines}
    truncate="END"
    style={{ fontSize: TYPE[variant].fontSize, color: color as ColorProp }}
  />
);

const opening = (uri?: string): object =>
  uri ? { clickAction: 'OPEN_URI', clickActionData: { uri } } : { clickAction: 'OPEN_APP' };

function card(heading: string, body: (palette: Palette) => ReactNode, url?: string): WidgetRepresentation {
  const draw = (palette: Palette): ReactElement => (
    <FlexWidget
      {...opening(url)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: SPACE.md,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface as ColorProp,
      }}
    >
      {line(heading, 'caption', palette.accentText)}
      {body(palette)}
    </FlexWidget>
  );
  return { light: draw(PALETTES.light), dark: draw(PALETTES.dark) };
}

export const invitationLayout = (heading: string, text: string): WidgetRepresentation =>
  card(heading, ({ muted }) => line(text, 'detail', muted, 3));

export function recentLayout({
  recent: { heading, emptyText, notebooks },
}: WidgetContent): WidgetRepresentation {
  if (!notebooks.length) return invitationLayout(heading, emptyText);
  return card(heading, ({ ink }) =>
    notebooks.map(({ title, color, url }) => (
      <FlexWidget
        key={url}
        {...opening(url)}
        accessibilityLabel={title}
        style={{ flex: 1, width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
      >
        <FlexWidget
          style={{
            width: SPACE.lg,
            height: SPACE.xl,
            marginRight: SPACE.sm,
            borderRadius: SPACE.xs,
            backgroundColor: color as ColorProp,
          }}
        />
        {line(title, 'body', ink)}
      </FlexWidget>
    )),
  );
}

export const syncLayout = ({ sync: { heading, state, detail, url } }: WidgetContent): WidgetRepresentation =>
  card(heading, ({ ink, muted }) => [line(state, 'heading', ink), line(detail, 'caption', muted, 2)], url);
