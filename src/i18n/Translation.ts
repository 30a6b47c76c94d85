/**
 * The shape of the Polish messages for the English messages `Source`. A missing key fails the type
 * check, and every plural also needs the Polish `_few` and `_many` forms.
 */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & {
  [
    Key in keyof Source as Key extends `${infer Stem}_other`
      ? `${Stem}_few` | `${Stem}_many`
      : never
  ]: string;
};
