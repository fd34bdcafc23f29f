import Complex from 'complex.js';
import type { ConductorMaterial } from '../../model/conductorMaterials';
import { FREE_SPACE_IMPEDANCE_OHM } from '../physicalConstants';

/** Above this |γa|, the asymptotic series is within 10⁻⁴ of the Bessel form. */
const ASYMPTOTIC_ARGUMENT = 20;
const CONTINUED_FRACTION_DEPTH = 24;

/** (x/2) · I₀(x) / I₁(x): the ratio of a solid wire's impedance to its DC resistance. */
function computeSolidWireRatio(argument: Complex): Complex {
  if (argument.abs() > ASYMPTOTIC_ARGUMENT) {
    return argument
      .div(2)
      .add(0.25)
      .add(argument.inverse().mul(3 / 16));
  }
  // x·I_{n−1}/I_n = 2n + x² / (x·I_n/I_{n+1}).
  const square = argument.mul(argument);
  let ratio = new Complex(2 * CONTINUED_FRACTION_DEPTH, 0);
  for (let order = CONTINUED_FRACTION_DEPTH - 1; order >= 1; order--) {
    ratio = square.div(ratio).add(2 * order);
  }
  return ratio.div(2);
}

/** x · coth x: the same ratio for a thin wall that carries current on one side. */
function computeWallRatio(argument: Complex): Complex {
  const decay = argument.mul(-2).exp();
  return argument.mul(decay.add(1)).div(decay.neg().add(1));
}

/**
 * The internal impedance of a round conductor in Ω/m, valid from DC to a fully developed skin effect.
 * The propagation constant in the metal is γ = √(jωμ/ρ), where ωμ₀ = kη.
 */
export function computeInternalImpedance(
  { resistivityOhmM, relativePermeability, innerRadiusRatio }: ConductorMaterial,
  radiusM: number,
  wavenumber: number,
): Complex {
  if (resistivityOhmM === 0) return Complex.ZERO;
  const inverseSkinDepth = Math.sqrt(
    (wavenumber * FREE_SPACE_IMPEDANCE_OHM * relativePermeability) / (2 * resistivityOhmM),
  );
  const propagation = new Complex(inverseSkinDepth, inverseSkinDepth);
  const areaM2 = Math.PI * radiusM * radiusM * (1 - innerRadiusRatio * innerRadiusRatio);
  const ratio =
    innerRadiusRatio === 0
      ? computeSolidWireRatio(propagation.mul(radiusM))
      : computeWallRatio(propagation.mul(areaM2 / (2 * Math.PI * radiusM)));
  return ratio.mul(resistivityOhmM / areaM2);
}
