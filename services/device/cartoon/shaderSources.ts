// SkSL. Offsets are in pixels, and each pass writes to an 8-bit surface.

const LUMINANCE = `
  float getLuminance(float3 color) { return dot(color, float3(0.299, 0.587, 0.114)); }`;

const GRADIENT_ANGLE = `
  uniform shader orientation;
  float getGradientAngle(float2 position) {
    float2 doubled = orientation.eval(position).rg - 0.5;
    return 0.5 * atan(doubled.y, doubled.x + 0.0001);
  }`;

/** Scales the three channels by one factor, because a gamma for each channel turns colours grey. */
const exposure = `
  uniform shader image;
  uniform float blackPoint;
  uniform float gain;
  uniform float gamma;
  half4 main(float2 position) {
    float3 color = max(float3(image.eval(position).rgb) - blackPoint, 0) * gain;
    float value = max(max(color.r, color.g), max(color.b, 0.02));
    return half4(color * pow(min(value, 1), gamma) / value, 1);
  }`;

/** One direction of a bilateral filter. It compares square roots, so that dark detail survives. */
const bilateral = `
  uniform shader image;
  uniform float2 direction;
  uniform float rangeSigma;
  half4 main(float2 position) {
    float3 center = sqrt(float3(image.eval(position).rgb) + 0.02);
    float3 sum = float3(0);
    float weightSum = 0;
    for (float offset = -4; offset <= 4; offset++) {
      float3 color = image.eval(position + direction * offset).rgb;
      float3 delta = sqrt(color + 0.02) - center;
      float weight = exp(-offset * offset / 18 - dot(delta, delta) / (2 * rangeSigma * rangeSigma));
      sum += color * weight;
      weightSum += weight;
    }
    return half4(sum / weightSum, 1);
  }`;

/** Stores the doubled gradient angle, so that opposite gradients add up when they are blurred. */
const orientation = `
  uniform shader image; ${LUMINANCE}
  float getLightness(float2 position) { return sqrt(getLuminance(image.eval(position).rgb) + 0.02); }
  half4 main(float2 position) {
    float2 gradient = float2(
      getLightness(position + float2(1.5, 0)) - getLightness(position - float2(1.5, 0)),
      getLightness(position + float2(0, 1.5)) - getLightness(position - float2(0, 1.5)));
    float magnitude = length(gradient);
    float2 unit = gradient / max(magnitude, 0.0001);
    float2 doubled = float2(unit.x * unit.x - unit.y * unit.y, 2 * unit.x * unit.y);
    return half4(0.5 + 0.5 * doubled * min(1, magnitude * 7), 0, 1);
  }`;

/**
 * A difference of Gaussians across the edge, divided by the local brightness. The features of a
 * dark face have the same relative contrast as those of a light one, and so get the same lines.
 */
const difference = `
  uniform shader image; ${GRADIENT_ANGLE}
  uniform float sigma; ${LUMINANCE}
  half4 main(float2 position) {
    float angle = getGradientAngle(position);
    float2 normal = float2(cos(angle), sin(angle));
    float2 sum = float2(0);
    float2 weightSum = float2(0);
    for (float index = -6; index <= 6; index++) {
      float2 weight = exp(-index * index / (2 * 2.25 * float2(1, 2.56)));
      sum += weight * getLuminance(image.eval(position + normal * index * sigma / 1.5).rgb);
      weightSum += weight;
    }
    sum /= weightSum;
    return half4(half3(0.5 + 4.5 * (sum.x - sum.y) / (sum.y + 0.1)), 1);
  }`;

/** Smooths the difference along the edge into ink lines, and draws them over flat colour. */
const composite = `
  uniform shader image; ${GRADIENT_ANGLE}
  uniform shader difference;
  uniform float edgeThreshold; ${LUMINANCE}
  const float LEVEL_COUNT = 9;
  const float3 INK = float3(0.06, 0.05, 0.06);
  const float3 PAPER = float3(1, 0.985, 0.955);

  float2 getTangent(float2 position) {
    float angle = getGradientAngle(position);
    return float2(-sin(angle), cos(angle));
  }

  float getInkCoverage(float2 position) {
    float sum = difference.eval(position).r;
    float weightSum = 1;
    for (float side = -1; side <= 1; side += 2) {
      float2 tangent = getTangent(position) * side;
      float2 samplePosition = position;
      for (float index = 1; index <= 5; index++) {
        samplePosition += tangent * 1.7;
        float weight = exp(-index * index / 18);
        sum += weight * difference.eval(samplePosition).r;
        weightSum += weight;
        float2 nextTangent = getTangent(samplePosition);
        tangent = dot(nextTangent, tangent) < 0 ? -nextTangent : nextTangent;
      }
    }
    return smoothstep(edgeThreshold, edgeThreshold + 0.04, 0.5 - sum / weightSum);
  }

  // Levels are even in the square root of luminance, which gives dark tones as many as light ones.
  float3 getFill(float3 color) {
    float luminance = max(getLuminance(color), 0.004);
    float level = sqrt(luminance) * LEVEL_COUNT;
    float quantized = (floor(level) + smoothstep(0.42, 0.58, fract(level))) / LEVEL_COUNT;
    float target = pow(mix(luminance, quantized * quantized, 0.8), 0.88);
    float3 chroma = (color - luminance) * min(target / luminance, 2) * 1.15;
    return clamp(mix(0.05, 1, target) + chroma, 0, 1);
  }

  half4 main(float2 position) {
    return half4(mix(getFill(image.eval(position).rgb) * PAPER, INK, getInkCoverage(position)), 1);
  }`;

export const SHADER_SOURCES = { exposure, bilateral, orientation, difference, composite };
export type ShaderName = keyof typeof SHADER_SOURCES;
