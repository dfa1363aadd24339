import { runCommand } from "./errors";
import { checkContent } from "./output";

runCommand(() => `The output of ${checkContent(process.cwd())} entries is up to date.`);
