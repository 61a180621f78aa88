import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { PALETTES } from '@/constants/theme';

import type { WidgetContent } from './types';

// The 'widget' directive turns a function into text that the extension runs. It sees only its arguments and
// the names of @expo/ui, so these two can share no helper or constant.

/** Empty for the system's placeholder. */
interface Props<Content> {
  readonly content?: Content;
  readonly palettes?: typeof PALETTES;
}

export function recentLayout(
  props: Props<WidgetContent['recent']>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { content, palettes } = props;
  if (!content || !palettes)
    return <Image systemName="book" modifiers={[containerBackground('clear', 'widget')]} />;
  const palette = palettes[environment.colorScheme || 'light'];
  return (
    <VStack alignment="leading" spacing={6} modifiers={[containerBackground(palette.surface, 'widget')]}>
      <Text modifiers={[font({ size: 12, weight: 'bold' }), foregroundStyle(palette.accentText)]}>
        {content.heading}
      </Text>
      {content.notebooks.length ? (
        content.notebooks.map((notebook) => (
          <Link key={notebook.url} destination={notebook.url}>
            <HStack spacing={8}>
              <Image systemName="book.closed.fill" size={16} color={notebook.color} />
              <Text modifiers={[lineLimit(1), foregroundStyle(palette.ink)]}>{notebook.title}</Text>
              <Spacer />
            </HStack>
          </Link>
        ))
      ) : (
        <Text modifiers={[foregroundStyle(palette.muted)]}>{content.emptyText}</Text>
      )}
      <Spacer minLength={0} />
    </VStack>
  );
}

export function syncLayout(
  props: Props<WidgetContent['sync']>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { content, palettes } = props;
  if (!content || !palettes)
    return <Image systemName="cloud" modifiers={[containerBackground('clear', 'widget')]} />;
  const palette = palettes[environment.colorScheme || 'light'];
  return (
    <VStack
      alignment="leading"
      spacing={6}
      modifiers={[containerBackground(palette.surface, 'widget'), widgetURL(content.url)]}
    >
      <Text modifiers={[font({ size: 12, weight: 'bold' }), foregroundStyle(palette.accentText)]}>
        {content.heading}
      </Text>
      <Text modifiers={[font({ size: 18, weight: 'semibold' }), foregroundStyle(palette.ink)]}>
        {content.state}
      </Text>
      <Text modifiers={[font({ size: 12 }), foregroundStyle(palette.muted)]}>{content.detail}</Text>
    </VStack>
  );
}
