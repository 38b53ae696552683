import { groupStrings } from '../../strings/groups';

const kinds = {
  public: { ...groupStrings.public, icon: 'people-outline' },
  private: { ...groupStrings.private, icon: 'lock-closed-outline' },
} as const;

export const kindOf = ({ isPublic }: { isPublic: boolean }): (typeof kinds)[keyof typeof kinds] =>
  isPublic ? kinds.public : kinds.private;
