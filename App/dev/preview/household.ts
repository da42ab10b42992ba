type Sample = {
  title: string;
  label: string;
  /** The name of a file in `dev/samples`. A typed memo has `text` instead. */
  recording?: string;
  text?: string;
  /** The use-by date, counted from today. */
  useInDays?: number;
  locked?: boolean;
};

/** One household's memos, newest first. The recordings are synthetic speech. */
export const HOUSEHOLD: Sample[] = [
  {
    title: 'Blood pressure pills',
    label: 'Bathroom',
    recording: 'blood-pressure-pills',
    locked: true,
  },
  {
    title: 'Lentil soup',
    label: 'Freezer',
    recording: 'lentil-soup',
    useInDays: 3,
  },
  { title: '', label: 'Freezer', recording: 'garden-peas' },
  {
    title: 'Navy wool jumper',
    label: 'Wardrobe',
    text: 'Navy blue, pure wool. Goes with the grey trousers.\nWash by hand in cool water and dry flat.',
  },
  {
    title: 'Home insurance papers',
    label: 'Desk',
    recording: 'home-insurance',
  },
  {
    title: 'Eye drops',
    label: 'Bathroom',
    recording: 'eye-drops',
    useInDays: -2,
  },
  {
    title: 'Chicken curry',
    label: 'Freezer',
    recording: 'chicken-curry',
    useInDays: 6,
  },
  { title: 'Fish pie', label: 'Freezer', recording: 'fish-pie', useInDays: 24 },
  {
    title: 'Hay fever tablets',
    label: 'Bathroom',
    recording: 'hay-fever-tablets',
    useInDays: 210,
  },
  {
    title: 'Beef stew',
    label: 'Freezer',
    recording: 'beef-stew',
    useInDays: 45,
  },
  { title: '', label: 'Freezer', recording: 'bread-rolls', useInDays: 60 },
  { title: 'White cotton shirt', label: 'Wardrobe', recording: 'white-shirt' },
  {
    title: 'Apple crumble',
    label: 'Freezer',
    recording: 'apple-crumble',
    useInDays: 90,
  },
  { title: 'Shampoo', label: 'Bathroom', recording: 'shampoo' },
  { title: 'Conditioner', label: 'Bathroom', recording: 'conditioner' },
  {
    title: 'Tomato sauce',
    label: 'Freezer',
    recording: 'tomato-sauce',
    useInDays: 75,
  },
  {
    title: 'Salmon fillets',
    label: 'Freezer',
    recording: 'salmon-fillets',
    useInDays: 30,
  },
  {
    title: 'Plain flour',
    label: 'Pantry',
    recording: 'plain-flour',
    useInDays: 150,
  },
  { title: 'Basmati rice', label: 'Pantry', recording: 'basmati-rice' },
  { title: 'Decaf coffee', label: 'Pantry', recording: 'decaf-coffee' },
  { title: '', label: 'Pantry', recording: 'chickpeas' },
  {
    title: 'Cough syrup',
    label: 'Bathroom',
    recording: 'cough-syrup',
    useInDays: 120,
  },
  { title: 'Blackberries', label: 'Freezer', recording: 'blackberries' },
  { title: 'Grey trousers', label: 'Wardrobe', recording: 'grey-trousers' },
  {
    title: 'Vegetable lasagne',
    label: 'Freezer',
    recording: 'vegetable-lasagne',
    useInDays: 52,
  },
  { title: 'Passport', label: 'Desk', recording: 'passport' },
  { title: 'Sun cream', label: 'Bathroom', recording: 'sun-cream' },
  { title: 'Chicken stock', label: 'Freezer', recording: 'chicken-stock' },
  {
    title: 'Strawberry jam',
    label: 'Pantry',
    recording: 'strawberry-jam',
    useInDays: 300,
  },
  { title: 'Porridge oats', label: 'Pantry', recording: 'porridge-oats' },
  { title: 'Vanilla ice cream', label: 'Freezer', recording: 'ice-cream' },
  { title: 'Shed key', label: '', recording: 'shed-key' },
];
