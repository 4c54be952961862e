export const palette = {
    screen: '#09091A',
    sheet: '#0F1028',
    card: '#13132A',
    raised: '#1E1E3C',
    selected: '#2B1D4A',
    glow: '#2E1655',
    liveTint: '#122636',
    warningTint: '#261E20',
    dangerTint: '#261524',

    ink: '#EDEDF5',
    inkSoft: '#B7BBD6',
    inkMuted: '#9199BA',
    accent: '#C9A8F0',
    live: '#44C8CA',
    warning: '#FFB74D',
    danger: '#F87171',
    onAction: '#FFFFFF',

    // Fills and lines only: none of these has the contrast for text.
    action: '#8947CA',
    actionDeep: '#602FBE',
    outline: '#6C7096',
    track: '#30304E',
    divider: 'rgba(255, 255, 255, 0.08)',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    actionShadow: 'rgba(137, 71, 202, 0.35)',
    liveEdge: 'rgba(68, 200, 202, 0.35)',
    warningEdge: 'rgba(255, 183, 77, 0.35)',
    dangerEdge: 'rgba(248, 113, 113, 0.35)',
};

export const actionGradient = [palette.actionDeep, palette.action];
export const progressGradient = [palette.action, palette.live];

// The ground and border that go behind text of each colour.
export const tints = {
    accent: { backgroundColor: palette.selected, borderColor: palette.action },
    live: { backgroundColor: palette.liveTint, borderColor: palette.liveEdge },
    warning: { backgroundColor: palette.warningTint, borderColor: palette.warningEdge },
    danger: { backgroundColor: palette.dangerTint, borderColor: palette.dangerEdge },
};

export const fonts = {
    regular: 'SpaceGrotesk_400Regular',
    medium: 'SpaceGrotesk_500Medium',
    semiBold: 'SpaceGrotesk_600SemiBold',
    bold: 'SpaceGrotesk_700Bold',
    mono: 'GeistMono_400Regular',
};

export const typeScale = {
    title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
    subtitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
    reading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.5 },
    label: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
    note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
    overline: {
        fontFamily: fonts.semiBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
    mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
};

// How far text follows the phone's text size. Headings are already large, and `tight` is for bars and tags.
export const maxTextScale = { text: 2, field: 1.6, subtitle: 1.6, title: 1.4, tight: 1.35 };

export const spacing = { xs: 4, dense: 6, sm: 8, md: 12, lg: 16, gutter: 20, xxl: 32 };
export const radii = { tag: 12, row: 16, card: 20, sheet: 28, round: 999 };
export const sizes = { touch: 44, header: 52, control: 56, formWidth: 520, wideScreen: 600, tallScreen: 740 };
