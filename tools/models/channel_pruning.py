"""Remove the channels of an ONNX graph whose weights decayed to zero in training."""

import numpy as np
import onnx
from onnx_replay import get_weights

# An expansion, a depthwise convolution and a 1 x 1 projection.
BOTTLENECK_OPERATORS = ["Conv", "PRelu", "Conv", "PRelu", "Conv"]
MIN_ACTIVE_WEIGHT = 1e-5


def find_bottlenecks(graph: onnx.GraphProto) -> list[list[onnx.NodeProto]]:
    weights = get_weights(graph)
    node_count = len(BOTTLENECK_OPERATORS)
    windows = (graph.node[index : index + node_count] for index in range(len(graph.node)))
    return [
        nodes
        for nodes in windows
        if [node.op_type for node in nodes] == BOTTLENECK_OPERATORS
        and weights[nodes[2].input[1]].shape[1] == 1
    ]


def prune_constant_channels(graph: onnx.GraphProto) -> None:
    """Remove each channel with a zero depthwise kernel from `graph`, in place.

    The output of such a channel is a constant, which is added to the projection's bias.
    """
    weights = get_weights(graph)
    for *channel_nodes, projection in find_bottlenecks(graph):
        depthwise, activation = channel_nodes[2:]
        kernel, bias = (weights[name] for name in depthwise.input[1:])
        is_active = np.abs(kernel).max(axis=(1, 2, 3)) >= MIN_ACTIVE_WEIGHT
        constants = np.where(bias > 0, bias, bias * weights[activation.input[1]].ravel())

        kernel_name, bias_name = projection.input[1:]
        bias_offset = weights[kernel_name][:, ~is_active, 0, 0] @ constants[~is_active]
        weights[bias_name] = weights[bias_name] + bias_offset
        weights[kernel_name] = weights[kernel_name][:, is_active]
        for node in channel_nodes:
            for name in node.input[1:]:
                weights[name] = weights[name][is_active]

    for tensor in graph.initializer:
        tensor.CopyFrom(onnx.numpy_helper.from_array(weights[tensor.name], tensor.name))
