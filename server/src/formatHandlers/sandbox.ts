import {
  newQuickJSWASMModuleFromVariant,
  newVariant,
  RELEASE_SYNC,
  shouldInterruptAfterDeadline,
  type QuickJSContext,
} from 'quickjs-emscripten';
import { Problem } from '../problem';

// Only the DOM typings declare this global, and the server excludes them.
declare const WebAssembly: {
  Memory: new (pages: { initial: number; maximum: number }) => object;
};

export interface SandboxInput {
  code: string;
  text: string;
  bytes: Uint8Array;
  timeoutMs: number;
}

const WASM_PAGES_PER_MIB = 16;
const INITIAL_MEMORY_MIB = 16;
const MAX_MEMORY_MIB = 512;
const MAX_STACK_BYTES = 256 * 1024;
const MAX_ERROR_LENGTH = 200;

const CALL_HANDLER =
  'JSON.stringify(read({ text: fileText, bytes: new Uint8Array(fileBuffer) }) ?? null)';

export function createHandlerProblem(message: string): Problem {
  return new Problem('handler_failed', message, 422);
}

/**
 * Each call instantiates its own module, so no state is shared between handlers and
 * no handle needs disposal. The WebAssembly maximum also bounds typed arrays, which
 * the QuickJS memory limit does not.
 */
async function createContext(deadline: number): Promise<QuickJSContext> {
  const wasmMemory = new WebAssembly.Memory({
    initial: INITIAL_MEMORY_MIB * WASM_PAGES_PER_MIB,
    maximum: MAX_MEMORY_MIB * WASM_PAGES_PER_MIB,
  });
  const quickJs = await newQuickJSWASMModuleFromVariant(
    newVariant(RELEASE_SYNC, { wasmMemory }),
  );
  const runtime = quickJs.newRuntime();
  runtime.setMaxStackSize(MAX_STACK_BYTES);
  runtime.setInterruptHandler(shouldInterruptAfterDeadline(deadline));
  return runtime.newContext();
}

function describeFailure(error: unknown): string {
  const message = String(error).slice(0, MAX_ERROR_LENGTH);
  return /out of memory/i.test(message)
    ? `It needed more than ${MAX_MEMORY_MIB} MB of memory, so it was stopped.`
    : `It stopped with an error: ${message}`;
}

/** Calls the `read(file)` that `code` defines, with no host functions, and returns its JSON value. */
export async function evaluateHandler({
  code,
  text,
  bytes,
  timeoutMs,
}: SandboxInput): Promise<unknown> {
  const deadline = Date.now() + timeoutMs;
  const context = await createContext(deadline);
  // The copy excludes the rest of a pooled Node.js buffer.
  const { buffer } = new Uint8Array(bytes);
  context.setProp(context.global, 'fileText', context.newString(text));
  context.setProp(context.global, 'fileBuffer', context.newArrayBuffer(buffer));
  try {
    context.evalCode(code, 'handler.js', { type: 'global' }).unwrap();
    const json = context.evalCode(CALL_HANDLER).unwrap();
    return JSON.parse(context.getString(json));
  } catch (error) {
    throw createHandlerProblem(
      Date.now() > deadline
        ? `It ran for longer than ${timeoutMs / 1000} seconds, so it was stopped.`
        : describeFailure(error),
    );
  }
}
