/* global jest */

// What each widget was last given, by name: on iOS its layout's text and props, on Android the tree to draw.
const mockShown = {};
exports.shownWidgets = mockShown;

jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({ updateSnapshot: (props) => (mockShown[name] = { layout, props }) }),
}));

// The extension supplies these names to a layout. The app never calls them.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

require('react-native').NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: (trees, name) => (mockShown[name] = trees),
};
