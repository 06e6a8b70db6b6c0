import * as z from 'zod';

export const settingsSchema = z.object({
  theme: z.enum(['amber', 'white']),
  textSize: z.enum(['normal', 'large']),
});
export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'amber',
  textSize: 'normal',
};
