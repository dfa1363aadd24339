import type { NavigatorScreenParams } from "@react-navigation/native";

import type { QuizMode, QuizScope } from "./models";

export type ListsStackParams = {
  AllLists: undefined;
  ListDetail: { listId: string };
};

export type TabParams = {
  Reader: undefined;
  Index: undefined;
  Lists: NavigatorScreenParams<ListsStackParams> | undefined;
  Quiz: { listId: string } | undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Review: undefined;
  QuizRun: { scope: QuizScope; listId: string | null; mode: QuizMode; supplicationIds: number[] };
  Lesson: { supplicationId: number };
  SupplicationPicker: { listId: string };
  About: undefined;
  Licenses: undefined;
  Player: undefined;
  Word: { supplicationId: number; phraseIndex: number; wordIndex: number };
  AddToList: { supplicationId: number };
  /** With `supplicationId`, the new list starts with that item. */
  CreateList: { supplicationId?: number };
  RenameList: { listId: string };
  DeleteList: { listId: string };
  ListOptions: { listId: string };
  ListItemOptions: { listId: string; supplicationId: number };
  QuizListPicker: { selectedListId: string };
  ResetProgress: undefined;
};
