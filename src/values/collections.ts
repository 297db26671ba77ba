/** Returns `members` with `member` removed if it is present, and added otherwise. */
export function toggleMember<Member>(members: readonly Member[], member: Member): Member[] {
  return members.includes(member)
    ? members.filter((other) => other !== member)
    : [...members, member];
}
