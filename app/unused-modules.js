/** Large parts of libraries that nothing here calls. Metro would bundle, and run, whatever a library's index names. */
const UNUSED = [
  // Paper's own icon font.
  { from: /react-native-paper/, names: ['MaterialCommunityIcons', 'material-design-icons'] },
  // Messages in 50 languages, and turning schemas into code or text and back.
  {
    from: /zod.v4.(core.index|classic.external)\./,
    names: ['locales/index', 'compile', 'serialize', 'deserialize', 'from-json-schema'],
  },
  // Finding numbers in prose, and formatting as one types.
  {
    from: /libphonenumber-js.(min|core).index\./,
    names: [
      'findNumbers',
      'searchNumbers',
      'findPhoneNumbersInText',
      'searchPhoneNumbersInText',
      'PhoneNumberMatcher',
      'AsYouType',
      'AsYouTypeFormatter',
      'formatIncompletePhoneNumber',
    ],
  },
  // NativeWind requires this index. An import of one of these by name goes straight to its file, and still works.
  {
    from: /react-native-web.dist.index\./,
    names: [
      'Button',
      'CheckBox',
      'Clipboard',
      'Modal',
      'Picker',
      'ProgressBar',
      'SectionList',
      'Share',
      'Switch',
      'Touchable',
      'TouchableOpacity',
      'TouchableWithoutFeedback',
    ],
  },
];

const unmet = new Set(UNUSED.flatMap(({ names }) => names));
let bundlesForWeb = false;

exports.isUnused = (importer, request, platform) => {
  bundlesForWeb ||= platform === 'web';
  const { names = [] } = UNUSED.find(({ from }) => from.test(importer)) ?? {};
  const name = names.find((ending) => request.replace(/\.js$/, '').endsWith(`/${ending}`));
  unmet.delete(name);
  return name !== undefined;
};

process.on('exit', (code) => {
  if (code !== 0 || !bundlesForWeb || unmet.size === 0) return;
  console.error(`unused-modules.js names what its library no longer imports: ${[...unmet].join(', ')}`);
  process.exitCode = 1;
});
