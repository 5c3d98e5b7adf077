import { execFileSync } from 'node:child_process';

interface Running {
  pid: number;
  parent: number;
  command: string;
}

/** A process that has ended but has yet to be reaped is left out. */
function running(): Running[] {
  const table = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,stat=,args='], { encoding: 'utf8' });
  return [...table.matchAll(/^ *(\d+) +(\d+) +([^Z\s]\S*) +(.*)$/gm)].map((line) => ({
    pid: Number(line[1]),
    parent: Number(line[2]),
    command: line[4]!,
  }));
}

export function descendantsOf(pid: number, all = running()): Running[] {
  const children = all.filter(({ parent }) => parent === pid);
  return children.flatMap((child) => [child, ...descendantsOf(child.pid, all)]);
}

export function stillRunning(processes: Running[]): Running[] {
  return running().filter(({ pid }) => processes.some((one) => one.pid === pid));
}
