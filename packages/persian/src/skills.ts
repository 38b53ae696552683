import { SKILL_TABLE } from './data/skills';
import { lazy } from './lazy';
import { buildNameIndex } from './nameIndex';

export interface Skill {
  /** The usual Latin spelling, which also identifies the skill. */
  name: string;
  /** Other Latin and Persian spellings. */
  aliases: string[];
}

export const allSkills = lazy((): readonly Skill[] =>
  SKILL_TABLE.split('\n').map((line) => {
    const [name = '', ...aliases] = line.split('|');
    return { name, aliases };
  }),
);

const skillNames = lazy(() => buildNameIndex(allSkills(), ({ name, aliases }) => [name, ...aliases]));

/** «اتوکد» and "auto cad" both give AutoCAD. */
export function resolveSkill(text: string): Skill | null {
  return skillNames().exact(text)[0] ?? null;
}

export function searchSkills(query: string, limit?: number): Skill[] {
  return skillNames().search(query, limit);
}
