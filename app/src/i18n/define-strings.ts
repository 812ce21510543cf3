interface StringTree {
  [key: string]: string | StringTree;
}

type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** A French key that is missing or extra is a type error. */
export function defineStrings<const English extends StringTree>(strings: {
  en: English;
  fr: NoInfer<Translation<English>>;
}) {
  return strings;
}
