// A sparse linear least-squares problem, solved by Cholesky's method within each row's envelope.

export class LeastSquares {
  private readonly matrix: Float64Array;
  private readonly goals: Float64Array;
  /** The first column of each row that is not zero. */
  private readonly firsts: Int32Array;

  constructor(private readonly size: number) {
    this.matrix = new Float64Array(size * size);
    this.goals = new Float64Array(size);
    this.firsts = Int32Array.from({ length: size }, (_, row) => row);
  }

  /** Asks that the unknowns, which must be in rising order, times their factors add up to a goal. */
  add(unknowns: ArrayLike<number>, factors: ArrayLike<number>, goal: number, weight: number): void {
    const { matrix, goals, firsts, size } = this;
    for (let index = 0; index < unknowns.length; index++) {
      const row = unknowns[index];
      const factor = factors[index] * weight;
      goals[row] += factor * goal;
      if (unknowns[0] < firsts[row]) firsts[row] = unknowns[0];
      for (let other = 0; other <= index; other++)
        matrix[row * size + unknowns[other]] += factor * factors[other];
    }
  }

  /** Uses up the problem. */
  solve(): Float64Array {
    const { matrix, goals, firsts, size } = this;
    for (let row = 0; row < size; row++) {
      const own = row * size;
      for (let column = firsts[row]; column <= row; column++) {
        const other = column * size;
        let rest = matrix[own + column];
        for (let at = Math.max(firsts[row], firsts[column]); at < column; at++)
          rest -= matrix[own + at] * matrix[other + at];
        matrix[own + column] = column < row ? rest / matrix[other + column] : Math.sqrt(rest);
      }
      for (let at = firsts[row]; at < row; at++) goals[row] -= matrix[own + at] * goals[at];
      goals[row] /= matrix[own + row];
    }
    for (let row = size - 1; row >= 0; row--) {
      goals[row] /= matrix[row * size + row];
      for (let at = firsts[row]; at < row; at++) goals[at] -= matrix[row * size + at] * goals[row];
    }
    return goals;
  }
}
