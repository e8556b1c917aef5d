import { render, screen } from '@testing-library/react-native';
import { Dimensions, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { JobTopBar } from '@/components/jobDetail/JobTopBar';
import { PhotoViewerFooter } from '@/components/photos/PhotoViewerFooter';
import { Footer } from '@/components/ui/Footer';
import { Sheet } from '@/components/ui/Sheet';
import { TabHeader } from '@/components/ui/TabHeader';

import { SignInScreen } from './auth/SignInScreen';
import { DocumentScreen } from './job/DocumentScreen';
import { EditFieldsScreen } from './job/EditFieldsScreen';
import { JobDetailScreen } from './job/JobDetailScreen';
import { PhotoViewerScreen } from './job/PhotoViewerScreen';
import { ProgressReportScreen } from './job/ProgressReportScreen';
import { SignatureScreen } from './job/SignatureScreen';
import { JobListScreen } from './tabs/JobListScreen';
import { MapScreen } from './tabs/MapScreen';
import { NewJobScreen } from './tabs/NewJobScreen';
import { SettingsScreen } from './tabs/SettingsScreen';
import { FakeMapMarker, FakeMapView } from '../../dev/fakes/location/FakeMapView';
import { buildFieldDefinition, buildJob, buildPhoto, buildReport } from '../../testing/factories';
import { findContainer, fireLayout, KEYBOARD_HEIGHT, SCREEN_FRAME, showKeyboard } from '../../testing/keyboard';
import { loadStyles } from '../../testing/loadStyles';
import { createStubMediaAdapters } from '../../testing/media';
import { renderScreen } from '../../testing/render';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const FONT_SCALE = 2;

function renderWithInsets(Screen) {
  const job = buildJob({ status: 'on_site', reports: [buildReport()], photos: [buildPhoto({ remotePath: null })] });
  const Subject = (props) => (
    <SafeAreaInsetsContext value={INSETS}>
      <Screen {...props} />
    </SafeAreaInsetsContext>
  );
  return renderScreen(Subject, {
    params: { jobId: job.id, photoId: job.photos[0].id },
    jobs: [job],
    fieldDefinitions: [buildFieldDefinition()],
    adapters: { ...createStubMediaAdapters(), MapView: FakeMapView, MapMarker: FakeMapMarker },
    isOnline: Screen === MapScreen,
  });
}

const renderSheet = () =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet isVisible title="Reason" onClose={() => {}} />
    </SafeAreaInsetsContext>,
  );

const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};

describe('safe areas', () => {
  test.each([
    ["a tab's header", JobListScreen, TabHeader, { paddingTop: INSETS.top + 12 }],
    ["Job Detail's top bar", JobDetailScreen, JobTopBar, { paddingTop: INSETS.top }],
    ["Job Detail's footer", JobDetailScreen, Footer, { paddingBottom: INSETS.bottom + 12 }],
    ["the photo viewer's footer", PhotoViewerScreen, PhotoViewerFooter, { paddingBottom: INSETS.bottom + 16 }],
    ['Sign-in', SignInScreen, SignInScreen, { paddingTop: INSETS.top }],
  ])('%s clears them', async (_name, Screen, component, expectedStyle) => {
    await renderWithInsets(Screen);

    expect(findContainer(component)).toHaveStyle(expectedStyle);
  });

  test('a sheet clears them', () => {
    renderSheet();

    const container = findContainer(KeyboardAvoidingView);
    const panel = container.findAllByType('View').find(({ props }) => props.onAccessibilityEscape);
    expect(container).toHaveStyle({ paddingTop: INSETS.top + 24 });
    expect(panel).toHaveStyle({ paddingBottom: INSETS.bottom + 16 });
  });
});

describe('the keyboard', () => {
  // The keyboard covers the bottom inset, which the content already clears.
  const expectedStyle = { paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom };

  async function openKeyboard(frame = SCREEN_FRAME) {
    const container = findContainer(KeyboardAvoidingView);
    await fireLayout(container, frame);
    await showKeyboard();
    return container;
  }

  test.each([
    ['Progress report', ProgressReportScreen, 'Save report'],
    ['Job fields', EditFieldsScreen, 'Save'],
    ['Signature', SignatureScreen, 'Accept'],
    ['New job', NewJobScreen, 'Save job'],
  ])('stays below the main button of %s', async (_name, Screen, buttonName) => {
    await renderWithInsets(Screen);

    const container = await openKeyboard();

    expect(container).toHaveStyle(expectedStyle);
    expect(container).toContainElement(screen.getByRole('button', { name: buttonName }));
  });

  test('leaves no gap below the sign-in form', async () => {
    await renderWithInsets(SignInScreen);

    const container = await openKeyboard({ ...SCREEN_FRAME, y: INSETS.top, height: SCREEN_FRAME.height - INSETS.top });

    expect(container).toHaveStyle(expectedStyle);
  });

  test('lifts a sheet', async () => {
    renderSheet();

    expect(await openKeyboard()).toHaveStyle(expectedStyle);
  });
});

describe('at 200% font scale', () => {
  beforeEach(() => {
    loadStyles();
    const size = { width: SCREEN_FRAME.width, height: SCREEN_FRAME.height, scale: 3, fontScale: FONT_SCALE };
    Dimensions.set({ window: size, screen: size });
  });

  function isClipped(text) {
    const scaledLineHeight = getStyle(text).lineHeight * Math.min(FONT_SCALE, text.props.maxFontSizeMultiplier);
    for (let ancestor = text.parent; ancestor; ancestor = ancestor.parent) {
      const { height } = ancestor.type === 'View' ? getStyle(ancestor) : {};
      if (height > 0 && height < scaledLineHeight) return true;
    }
    return false;
  }

  test.each([
    ['Job List', JobListScreen],
    ['Map', MapScreen],
    ['New job', NewJobScreen],
    ['Settings', SettingsScreen],
    ['Job Detail', JobDetailScreen],
    ['Job fields', EditFieldsScreen],
    ['Progress report', ProgressReportScreen],
    ['the invoice editor', DocumentScreen],
    ['Sign-in', SignInScreen],
  ])('every text of %s grows, and fits any fixed height around it', async (_name, Screen) => {
    await renderWithInsets(Screen);

    const texts = screen.UNSAFE_getAllByType('Text');

    expect(
      texts
        .filter((text) => !(getStyle(text).lineHeight > 0 && text.props.maxFontSizeMultiplier > 1))
        .map(({ props }) => props.children),
    ).toEqual([]);
    expect(texts.filter(isClipped).map(({ props }) => props.children)).toEqual([]);
    // The map's card strip updates in a timer, which could fire outside act() before the automatic cleanup.
    screen.unmount();
  });
});
