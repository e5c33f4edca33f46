export type Question = {
  /** "COMMAND/what", made from names and flags rather than positions, so that it survives edits around it. */
  id: string;
  commandId: string;
  kind: 'choice' | 'typeCommand';
  difficulty: 'normal' | 'hard';
  prompt: string;
  /** Shown under the prompt, syntax-coloured. */
  code?: string;
  choices: string[] | null;
  choicesAreCode: boolean;
  /** The right choice, or every accepted line with the model answer first. */
  answers: string[];
  explanation: string;
};

/** What is known of the bank without opening a command's questions. */
export type BankIndex = {
  commandIds: string[];
  /** For each command, the number of questions in the bank before its first. The last is the total. */
  starts: number[];
  /** Space-separated ids, in alphabetical order. */
  hard: Record<Question['kind'], string>;
};

/** A question as it is bundled. Texts are positions in its command's list, since choices repeat. */
export type PackedQuestion = [
  hard: 0 | 1,
  choicesAreCode: 0 | 1,
  texts: [name: number, prompt: number, code: number, explanation: number],
  answers: number[],
  wrongChoices: number[],
];

export type PackedCommand = [texts: string[], questions: PackedQuestion[]];
